import type { NoticeKind } from '@tierwalk/domain';
import {
  AlarmClock,
  ArrowLeftRight,
  CircleX,
  CreditCard,
  Hourglass,
  type Icon,
  Pencil,
  Sunrise,
  UserX,
} from '@/components/ui/icons';
import type { Toast } from '@/hooks/useToast';

export const noticeLooks: Record<NoticeKind, { icon: Icon; tone: Toast['tone'] }> = {
  failed: { icon: CircleX, tone: 'danger' },
  due: { icon: AlarmClock, tone: 'warning' },
  reminder: { icon: Hourglass, tone: 'warning' },
  assigned: { icon: ArrowLeftRight, tone: 'info' },
  corrected: { icon: Pencil, tone: 'info' },
  digest: { icon: Sunrise, tone: 'info' },
  subscription: { icon: CreditCard, tone: 'info' },
  deletion: { icon: UserX, tone: 'info' },
};
