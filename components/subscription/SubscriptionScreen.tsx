import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { CreditCard } from '@/components/ui/icons';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { usePlant } from '@/hooks/useSession';
import { useBillingQuery, usePaymentsQuery } from '@/store/api/billing';
import { offlineApi } from '@/store/api/offline';
import { PayCard } from './PayCard';
import { PaymentHistory } from './PaymentHistory';
import { StatusCard } from './StatusCard';

export function SubscriptionScreen(): ReactElement {
  const plant = usePlant();
  const billing = useBillingQuery();
  const payments = usePaymentsQuery();
  // So that Home unlocks as soon as this screen shows a payment that was made elsewhere.
  const me = offlineApi.endpoints.me.useQuerySubscription();
  const query = {
    data: billing.data && payments.data && { billing: billing.data, payments: payments.data },
    error: billing.error ?? payments.error,
    isFetching: billing.isFetching || payments.isFetching,
    refetch: () => Promise.all([billing.refetch(), payments.refetch(), me.refetch()]),
  };
  useRefetchOnFocus(query);
  return (
    <Screen narrow onRefresh={query.refetch}>
      <PageHeader icon={CreditCard} title="Subscription" subtitle={plant.name} />
      <QueryView query={query}>
        {(data) => (
          <>
            <StatusCard billing={data.billing} />
            <PayCard billing={data.billing} />
            <Card title="Payment history">
              <PaymentHistory payments={data.payments} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
