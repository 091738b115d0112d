import type { Role } from '@tierwalk/domain';

/** The drawer, from top to bottom. Every screen under an admin's item is for admins too. */
const menu = [
  {
    title: null,
    adminOnly: false,
    items: [
      { label: 'Home', href: '/' },
      { label: 'Findings', href: '/findings' },
      { label: 'Reports', href: '/reports' },
      { label: 'Audits', href: '/audits' },
    ],
  },
  {
    title: 'Admin',
    adminOnly: true,
    items: [
      { label: 'Question bank', href: '/questions' },
      { label: 'Schedules', href: '/schedules' },
      { label: 'People & teams', href: '/people' },
      { label: 'Plant', href: '/plant' },
      { label: 'Subscription', href: '/subscription' },
    ],
  },
  { title: 'Me', adminOnly: false, items: [{ label: 'Settings', href: '/settings' }] },
] as const;

type MenuSection = (typeof menu)[number];
export type MenuItem = MenuSection['items'][number];

const itemsOf = (sections: readonly MenuSection[]): MenuItem[] =>
  sections.flatMap<MenuItem>((section) => section.items);
const isUnder = (path: string, href: string): boolean => path === href || path.startsWith(`${href}/`);

const items = itemsOf(menu);
const adminPaths = [
  ...itemsOf(menu.filter((section) => section.adminOnly)).map((item) => item.href),
  '/reports/integrity',
];

export const tabs = items.slice(0, 3);

export function menuFor(role: Role): MenuSection[] {
  return menu.filter((section) => role === 'admin' || !section.adminOnly);
}

/** The item that a screen belongs to: Findings for /findings/42. */
export function menuItemAt(path: string): MenuItem | undefined {
  return items.find((item) => isUnder(path, item.href));
}

export function mayOpen(role: Role, path: string): boolean {
  return role === 'admin' || !adminPaths.some((href) => isUnder(path, href));
}

/** A navigator's name for a route as a path: "/audits" for "audits/index", and "/" for "(tabs)". */
export function pathOfRoute(name: string): string {
  return `/${name
    .split('/')
    .filter((part) => part !== 'index' && !part.startsWith('('))
    .join('/')}`;
}
