import { describeDate, formatMoney, type Instant, type Payment, PLAN_LABELS } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { CreditCard, FileText } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { usePlantTime } from '@/hooks/usePlantTime';
import { paymentLooks } from './looks';

function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const { wallTimeOf } = usePlantTime();
  const { plan, method, providerRef, status, at, periodEnd } = payment;
  const dayOf = (instant: Instant): string => describeDate(wallTimeOf(instant).date);
  const how = `${dayOf(at)} · ${method === 'card' ? 'Card' : `Invoice ${providerRef}`}`;
  return (
    <ListRow
      icon={method === 'card' ? CreditCard : FileText}
      title={`${formatMoney(payment)} · ${PLAN_LABELS[plan]}`}
      meta={periodEnd ? `${how}\nCovers to ${dayOf(periodEnd)}` : how}
      trailing={<Badge {...paymentLooks[status]} />}
    />
  );
}

export function PaymentHistory({ payments }: { payments: Payment[] }): ReactElement {
  if (payments.length === 0) return <Text>No payments yet.</Text>;
  return (
    <View className="-mb-2">
      {payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </View>
  );
}
