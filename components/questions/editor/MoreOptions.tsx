import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { FormDate, FormSwitch, FormText } from '@/components/ui/Form';
import { ChevronDown } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { colors } from '@/config/theme';
import { usePlantTime } from '@/hooks/usePlantTime';
import { fieldOf, type QuestionForm } from './useQuestionForm';

/** Folded away until the question uses one of them, or the admin asks. */
export function MoreOptions({ form }: { form: QuestionForm }): ReactElement {
  const { today } = usePlantTime();
  const [open, setOpen] = useState(() =>
    form
      .getValues(['category', 'guidance', 'reactionPlan', 'allowNa', 'alwaysAsk', 'reference'])
      .some(Boolean),
  );
  const [alwaysAsk, until, reference] = useWatch({
    control: form.control,
    name: ['alwaysAsk', 'alwaysAskUntil', 'reference'],
  });

  if (!open) {
    return (
      <Card
        title="More options"
        trailing={<ChevronDown size={20} color={colors.secondary} />}
        onPress={() => setOpen(true)}
      >
        <Text variant="meta">Category, what to look for, reaction plan, N/A and always ask</Text>
      </Card>
    );
  }
  return (
    <Card title="More options">
      <FormText {...fieldOf(form, 'category')} placeholder="Such as Machine or Safety" />
      <FormText
        {...fieldOf(form, 'guidance')}
        multiline
        lines={4}
        hint="Shown under the question during the walk."
      />
      <FormText
        {...fieldOf(form, 'reactionPlan')}
        multiline
        lines={4}
        hint="Shown on a fail: what to do at once."
      />
      <FormSwitch
        {...fieldOf(form, 'allowNa')}
        hint="N/A needs a reason. It is no pass, and opens no finding."
      />
      <FormSwitch
        {...fieldOf(form, 'alwaysAsk')}
        hint="Comes first in every audit of its areas and layers."
      />
      {alwaysAsk && (
        <FormDate
          {...fieldOf(form, 'alwaysAskUntil')}
          optional
          withYear
          hint={
            until && until < today
              ? 'This date has passed, so it now takes its turn with the rest.'
              : 'Optional. After this date it takes its turn with the rest.'
          }
        />
      )}
      {(alwaysAsk || reference !== null) && (
        <FormText {...fieldOf(form, 'reference')} placeholder="Such as a complaint number" />
      )}
    </Card>
  );
}
