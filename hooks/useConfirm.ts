import { createContext, use } from 'react';

export interface Confirmation {
  title: string;
  message?: string;
  /** Names the deed: "Discard", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Asks in a dialog, and resolves to whether the user agreed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a UiProvider above it.');
  return confirm;
}
