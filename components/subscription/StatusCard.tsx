import {
  type Billing,
  counted,
  coveredUntil,
  daysUntil,
  describeDate,
  type Instant,
  PLAN_LABELS,
  TRIAL_DAYS,
  WARNING_DAYS,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { type PlantTime, usePlantTime } from '@/hooks/usePlantTime';
import { statusLooks } from './looks';

const REMINDERS = WARNING_DAYS.map((days) => counted(days, 'day')).join(' and ');

function wordsFor(billing: Billing, { now, wallTimeOf }: PlantTime): { headline: string; detail: string } {
  const end = billing.graceEndsAt ?? coveredUntil(billing);
  const dayOf = (instant: Instant): string => describeDate(wallTimeOf(instant).date);
  const deadline = `${dayOf(end)} at ${wallTimeOf(end).time}`;
  switch (billing.status) {
    case 'trial':
      return {
        headline: `${counted(billing.trialDaysLeft, 'day')} left`,
        detail: `Your trial ends on ${deadline}. Paying early keeps the days that are left.`,
      };
    case 'active':
      return {
        headline: `Paid through ${dayOf(end)}`,
        detail: `Nothing renews by itself. Admins are reminded ${REMINDERS} before the end.`,
      };
    case 'past_due':
      return {
        headline: `${counted(daysUntil(end, now), 'day')} of grace left`,
        detail: `${billing.paymentFailedAt ? 'A card payment failed' : 'The paid period has ended'}. Pay by ${deadline}, or the plant turns read-only.`,
      };
    case 'expired':
      return {
        headline: 'This plant is read-only',
        detail: 'No new audit can start until it is paid for. Findings, reports and exports stay readable.',
      };
  }
}

export function StatusCard({ billing }: { billing: Billing }): ReactElement {
  const { status, plan, trialDaysLeft } = billing;
  const { headline, detail } = wordsFor(billing, usePlantTime());
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        <Badge {...statusLooks[status]} />
        {plan && <Badge label={`${PLAN_LABELS[plan]} plan`} />}
      </View>
      <Text variant="section" heading={2}>
        {headline}
      </Text>
      {status === 'trial' && <ProgressBar label="Trial days left" value={trialDaysLeft} max={TRIAL_DAYS} />}
      <Text>{detail}</Text>
    </Card>
  );
}
