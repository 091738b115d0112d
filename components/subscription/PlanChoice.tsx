import { formatMoney, type Plan, PLAN_LABELS, PLAN_MONTHS, PLANS, type Prices } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Circle, CircleCheck } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/config/theme';

export const PER_PERIOD: Record<Plan, string> = { monthly: 'a month', yearly: 'a year' };

/** Against paying monthly, in per cent, rounded down. */
function savingOf(prices: Prices, plan: Plan): number {
  const byTheMonth = prices.monthly.amountMinor * PLAN_MONTHS[plan];
  return Math.floor((100 * (byTheMonth - prices[plan].amountMinor)) / byTheMonth);
}

interface PlanChoiceProps {
  prices: Prices;
  value: Plan;
  onChange: (plan: Plan) => void;
}

export function PlanChoice({ prices, value, onChange }: PlanChoiceProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2 md:flex-row md:gap-3">
      {PLANS.map((plan) => {
        const chosen = plan === value;
        const Mark = chosen ? CircleCheck : Circle;
        const saving = savingOf(prices, plan);
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(plan)}
            className={`flex-row items-center gap-3 rounded-xl border-2 p-3 md:flex-1 ${chosen ? 'border-brand bg-floor' : 'border-line bg-white'}`}
          >
            <Mark size={22} color={chosen ? colors.brand : colors.secondary} />
            <View className="flex-1">
              <View className="min-h-7 flex-row items-center justify-between gap-2">
                <Text variant="strong">{PLAN_LABELS[plan]}</Text>
                {saving > 0 && <Badge tone="success" label={`Save ${saving}%`} />}
              </View>
              <View className="flex-row flex-wrap items-baseline gap-x-1.5">
                <Text variant="section">{formatMoney(prices[plan])}</Text>
                <Text>{PER_PERIOD[plan]}</Text>
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
