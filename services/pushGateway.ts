import type { Notice } from '@tierwalk/domain';

/** Brings notices to this device. Without one, people get them in the inbox and by mail. */
export interface PushGateway {
  /** Called once the server knows that this device is the signed-in user's. It is tried again if it rejects. */
  register: (deviceId: string) => Promise<void>;
  /** Returns a function that ends the listening, which the app calls at sign-out and on muting. */
  onNotice: (handler: (notice: Notice) => void) => () => void;
}
