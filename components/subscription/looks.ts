import type { PaymentStatus, SubscriptionStatus } from '@tierwalk/domain';
import type { BadgeProps } from '@/components/ui/Badge';
import { CircleCheck, Hourglass, Lock, TriangleAlert } from '@/components/ui/icons';

export const statusLooks: Record<SubscriptionStatus, Required<BadgeProps>> = {
  trial: { label: 'Free trial', tone: 'info', icon: Hourglass },
  active: { label: 'Active', tone: 'success', icon: CircleCheck },
  past_due: { label: 'Past due', tone: 'warning', icon: TriangleAlert },
  expired: { label: 'Expired', tone: 'danger', icon: Lock },
};

export const paymentLooks: Record<PaymentStatus, BadgeProps> = {
  pending: { label: 'Not paid' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};
