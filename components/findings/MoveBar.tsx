import { type FindingStatus, LIMITS } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Callout';
import { FormText } from '@/components/ui/Form';
import { Text } from '@/components/ui/Text';
import { moveIcons } from './FindingHistory';
import type { Moves } from './useMoves';

const WORDS: Record<FindingStatus, { button: string; prompt: string }> = {
  contained: { button: 'Contain', prompt: 'What was done to contain it?' },
  closed: { button: 'Close finding', prompt: 'What was done so that it stays fixed?' },
  open: { button: 'Reopen', prompt: 'Why is it being reopened?' },
};

/** The note and the buttons that move a finding. A refusal stays in view even when it leaves no move to make. */
export function MoveBar({ allowed, form, moveTo, sending, error }: Moves): ReactElement {
  const [next] = allowed;
  if (!next) return <FormError message={error} />;
  return (
    <>
      <FormError message={error} />
      <View>
        <FormText
          multiline
          lines={1}
          control={form.control}
          name="note"
          label="Note (required)"
          placeholder={WORDS[next].prompt}
        />
        {form.formState.errors.note?.type === 'note' && (
          <Text variant="meta">Write at least {LIMITS.noteMin} characters.</Text>
        )}
      </View>
      <View className="flex-row gap-2">
        {allowed.map((status) => (
          <Button
            key={status}
            variant={status === next && status !== 'open' ? 'primary' : 'secondary'}
            icon={moveIcons[status]}
            label={WORDS[status].button}
            className="flex-1"
            busy={sending === status}
            disabled={sending && sending !== status}
            onPress={() => moveTo(status)}
          />
        ))}
      </View>
    </>
  );
}
