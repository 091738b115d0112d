import type { ReactElement } from 'react';
import { Callout } from './Callout';
import { CircleAlert } from './icons';

/** What went wrong with a form as a whole. It takes no room while there is no message. */
export function FormError({ message }: { message?: string }): ReactElement | null {
  return message ? <Callout alert tone="danger" icon={CircleAlert} message={message} /> : null;
}
