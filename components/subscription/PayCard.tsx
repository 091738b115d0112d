import {
  type Billing,
  formatMoney,
  type PaymentStatus,
  type Plan,
  PLANS,
  type Prices,
} from '@tierwalk/domain';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { FormError } from '@/components/ui/FormError';
import { CircleAlert, CircleCheck, Clock, CreditCard, ExternalLink } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { PER_PERIOD, PlanChoice } from './PlanChoice';
import { useCardPayment } from './useCardPayment';

const OUTCOMES: Record<PaymentStatus, ComponentProps<typeof Callout>> = {
  pending: {
    icon: Clock,
    title: 'Finish paying in your browser',
    message: 'This screen updates when the payment arrives.',
  },
  paid: { tone: 'success', icon: CircleCheck, title: 'Payment received. Thank you.' },
  failed: {
    tone: 'danger',
    icon: CircleAlert,
    title: 'The payment failed',
    message: 'Try again, or use another card.',
  },
};

function ByCard({ prices, billing }: { prices: Prices; billing: Billing }): ReactElement {
  const [plan, setPlan] = useState<Plan>(billing.plan ?? 'monthly');
  const { pay, busy, error, status } = useCardPayment(plan);
  const isPaidUp = billing.status === 'active';
  const action =
    status === 'pending'
      ? { icon: ExternalLink, label: 'Open the card page' }
      : { icon: CreditCard, label: `Pay ${formatMoney(prices[plan])} by card` };
  return (
    <>
      {status === 'paid' && <Callout alert {...OUTCOMES.paid} />}
      <Card title={isPaidUp ? 'Add more time' : 'Choose a plan'}>
        <Text>One price for the plant, with unlimited people and audits.</Text>
        <PlanChoice prices={prices} value={plan} onChange={setPlan} />
        {status && status !== 'paid' && <Callout alert {...OUTCOMES[status]} />}
        <FormError message={error} />
        <Button {...action} variant={isPaidUp ? 'secondary' : 'primary'} busy={busy} onPress={pay} />
        <Text variant="meta" className="text-center">
          Opens a secure card page in your browser.
        </Text>
      </Card>
    </>
  );
}

export function PayCard({ billing }: { billing: Billing }): ReactElement {
  const { takesCards, prices } = billing;
  if (takesCards && prices) return <ByCard prices={prices} billing={billing} />;
  return (
    <Card title="Card payment is not set up">
      <Text>
        Ask whoever runs Tierwalk for you to send an invoice. Your payment shows here once they record it.
      </Text>
      {prices && (
        <Text variant="strong">
          {PLANS.map((plan) => `${formatMoney(prices[plan])} ${PER_PERIOD[plan]}`).join(', or ')}
        </Text>
      )}
    </Card>
  );
}
