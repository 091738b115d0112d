import type { Role } from '@tierwalk/domain';
import { createContext, type ReactNode } from 'react';

export interface ShellProps {
  user: { displayName: string; role: Role };
  plantName: string;
  /** "Trial · 21 days left" */
  subscriptionLine?: string;
  unreadCount?: number;
  /** Shown under the header of every screen. */
  banners?: ReactNode;
}

export const ShellContext = createContext<(ShellProps & { openMenu: () => void }) | null>(null);
