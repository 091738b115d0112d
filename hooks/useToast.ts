import { createContext, use } from 'react';

export interface Toast {
  tone: 'success' | 'info' | 'warning' | 'danger';
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface Toaster {
  show: (toast: Toast) => void;
  success: (message: string) => void;
  /** Takes a sentence, or whatever a failed request threw. */
  error: (problem: unknown) => void;
}

export const ToastContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  const toaster = use(ToastContext);
  if (!toaster) throw new Error('useToast needs a UiProvider above it.');
  return toaster;
}
