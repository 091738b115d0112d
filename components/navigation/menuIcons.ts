import {
  CalendarRange,
  ChartColumn,
  ClipboardCheck,
  CreditCard,
  Factory,
  House,
  ListChecks,
  Settings,
  TriangleAlert,
  Users,
  type Icon,
} from '@/components/ui/icons';
import type { MenuItem } from '@/config/navigation';

export const menuIcons: Record<MenuItem['href'], Icon> = {
  '/': House,
  '/findings': TriangleAlert,
  '/reports': ChartColumn,
  '/audits': ClipboardCheck,
  '/questions': ListChecks,
  '/schedules': CalendarRange,
  '/people': Users,
  '/plant': Factory,
  '/subscription': CreditCard,
  '/settings': Settings,
};
