import { CHOICE_LABELS, CHOICES, describeExpected, LIMITS, NOT_APPLICABLE } from '@tierwalk/domain';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Field } from '@/components/ui/Field';
import { DecimalField } from '@/components/ui/NumberField';
import { resultLooks } from '@/components/ui/resultLooks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, fonts, tones } from '@/config/theme';
import type { StepProps } from './stepProps';

type TileValue = keyof typeof CHOICE_LABELS;

/** Neutral until it is chosen, so that no tile hints at the expected answer. */
function Tile({ value, step, result, edit }: StepProps & { value: TileValue }): ReactElement {
  const look = step.draft.value === value && result ? resultLooks[result] : undefined;
  const { fill, solid } = look ? tones[look.tone] : { fill: colors.white, solid: colors.edge };
  const isMinor = value === NOT_APPLICABLE;
  const choose = (): void => {
    // Not every device can tick.
    selectionAsync().catch(() => undefined);
    void edit({ value });
  };
  return (
    <Touchable
      role="radio"
      aria-checked={Boolean(look)}
      onPress={choose}
      className={`items-center justify-center rounded-xl border-2 ${isMinor ? 'min-h-12 w-full flex-row gap-2' : 'min-h-[76px] grow basis-1/3 md:min-h-24'}`}
      style={{ backgroundColor: fill, borderColor: solid }}
    >
      {look && <look.icon size={isMinor ? 18 : 24} color={tones[look.tone].ink} />}
      <Text variant={isMinor ? 'strong' : 'section'} tone={look?.tone ?? 'body'}>
        {CHOICE_LABELS[value]}
      </Text>
    </Touchable>
  );
}

function Reading({ step: { question, draft }, result, errors, edit }: StepProps): ReactElement {
  return (
    <View className="gap-1">
      <DecimalField
        label="Reading"
        unit={question.unit}
        maxLength={LIMITS.answerValue}
        returnKeyType="done"
        style={{ fontFamily: fonts.bold, fontSize: 24 }}
        value={result === 'na' ? '' : draft.value}
        error={errors?.value}
        onChangeText={(value) => edit({ value })}
      />
      <View className="min-h-7 flex-row items-center gap-2">
        <Text variant="label" className="flex-1">
          Expected: {describeExpected(question)}
        </Text>
        {result && result !== 'na' && (
          <Badge {...resultLooks[result]} label={result === 'pass' ? 'In range' : 'Out of range'} />
        )}
      </View>
    </View>
  );
}

export function AnswerInput(props: StepProps): ReactElement {
  const { answerType, allowNa } = props.step.question;
  const isNumber = answerType === 'number';
  const tiles: TileValue[] = isNumber ? [] : [...CHOICES[answerType]];
  if (allowNa) tiles.push(NOT_APPLICABLE);
  return (
    <>
      {isNumber && <Reading {...props} />}
      {tiles.length > 0 && (
        <Field hideLabel label="Answer" error={isNumber ? undefined : props.errors?.value}>
          <View role="radiogroup" aria-label="Answer" className="flex-row flex-wrap gap-2">
            {tiles.map((value) => (
              <Tile key={value} value={value} {...props} />
            ))}
          </View>
        </Field>
      )}
    </>
  );
}
