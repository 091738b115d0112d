import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/config/theme';
import { Check } from './icons';
import { Text } from './Text';

interface StepperProps {
  steps: readonly string[];
  /** Counted from 0. */
  current: number;
}

/** Shows how far a task of several steps has come. */
export function Stepper({ steps, current }: StepperProps): ReactElement {
  const lineInto = (index: number): string => {
    if (index === 0 || index === steps.length) return 'flex-1';
    return `h-0.5 flex-1 ${index <= current ? 'bg-brand' : 'bg-edge'}`;
  };
  return (
    <View
      accessible
      role="group"
      aria-label={`Step ${current + 1} of ${steps.length}: ${steps[current]}`}
      className="flex-row"
    >
      {steps.map((step, index) => (
        <View key={step} className="flex-1 gap-1">
          <View className="flex-row items-center gap-2">
            <View className={lineInto(index)} />
            <View
              className={`min-h-8 min-w-8 items-center justify-center rounded-full border ${index <= current ? 'border-brand bg-brand' : 'border-edge bg-white'}`}
            >
              {index < current ? (
                <Check size={16} strokeWidth={3} color={colors.white} />
              ) : (
                <Text variant="strong" tone={index === current ? 'inverse' : 'body'}>
                  {index + 1}
                </Text>
              )}
            </View>
            <View className={lineInto(index + 1)} />
          </View>
          <Text
            variant="meta"
            weight="semibold"
            tone={index === current ? 'brand' : 'secondary'}
            className="text-center"
          >
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}
