import {
  ANSWER_TYPE_LABELS,
  CHOICE_LABELS,
  CHOICES,
  counted,
  DAYS_TO_CLOSE,
  expectedFor,
  QUESTION_LABELS,
  SEVERITY_LABELS,
} from '@tierwalk/domain';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FormMultiSelect, FormNumber, FormSegmented, FormSwitch, FormText } from '@/components/ui/Form';
import { namedOptions, optionsOf } from '@/components/ui/options';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useActiveAreas } from '@/hooks/useSession';
import { layerOptions, useTeamChoices } from '../useChoices';
import { MoreOptions } from './MoreOptions';
import { fieldOf, type QuestionForm } from './useQuestionForm';

function AnswerFields({ form }: { form: QuestionForm }): ReactElement {
  const [answerType, max] = useWatch({ control: form.control, name: ['answerType', 'max'] });
  // The limits' shared errors stand under Min, but typing in Max can mend them.
  useEffect(() => {
    if (form.getFieldState('min').invalid) void form.trigger('min');
  }, [form, max]);
  return (
    <>
      <Segmented
        label={QUESTION_LABELS.answerType}
        options={optionsOf(ANSWER_TYPE_LABELS)}
        value={answerType}
        onChange={(next) => {
          form.setValue('answerType', next, { shouldDirty: true });
          if (next !== 'number')
            form.setValue('expected', expectedFor(next, form.getValues('expected')), { shouldDirty: true });
          form.clearErrors(['expected', 'min', 'max', 'unit']);
        }}
      />
      {answerType === 'number' ? (
        <>
          <View className="flex-row gap-3">
            <FormNumber {...fieldOf(form, 'min')} className="flex-1" />
            <FormNumber {...fieldOf(form, 'max')} className="flex-1" />
            <FormText
              {...fieldOf(form, 'unit')}
              className="flex-1"
              placeholder="Optional"
              autoCapitalize="none"
            />
          </View>
          <Text variant="meta">A reading outside these limits fails. One of them may stay empty.</Text>
        </>
      ) : (
        <FormSegmented
          {...fieldOf(form, 'expected')}
          options={CHOICES[answerType].map((value) => ({ value, label: CHOICE_LABELS[value] }))}
        />
      )}
    </>
  );
}

export function QuestionFields({ form }: { form: QuestionForm }): ReactElement {
  const areas = useActiveAreas();
  const { teams, emptyText } = useTeamChoices();
  const severity = useWatch({ control: form.control, name: 'severity' });
  return (
    <>
      <Card>
        <FormText
          {...fieldOf(form, 'text')}
          multiline
          lines={3}
          placeholder="One thing that an auditor can see or measure"
        />
        <AnswerFields form={form} />
      </Card>
      <Card title="If it fails">
        <FormSegmented
          {...fieldOf(form, 'severity')}
          options={optionsOf(SEVERITY_LABELS)}
          hint={`Its finding is due in ${counted(DAYS_TO_CLOSE[severity], 'day')}.`}
        />
        <FormMultiSelect
          {...fieldOf(form, 'alertTeamIds')}
          options={namedOptions(teams)}
          emptyText={emptyText}
        />
      </Card>
      <Card title="Where it is asked">
        <FormMultiSelect {...fieldOf(form, 'areaIds')} options={namedOptions(areas)} />
        <FormMultiSelect {...fieldOf(form, 'layers')} options={layerOptions} />
        <FormSwitch {...fieldOf(form, 'active')} hint="Only active questions are drawn for audits." />
      </Card>
      <MoreOptions form={form} />
    </>
  );
}
