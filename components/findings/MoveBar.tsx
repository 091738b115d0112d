import { type FindingStatus, LIMITS } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/Form';
import { FormError } from '@/components/ui/FormError';
import { Text } from '@/components/ui/Text';
import { ClosingOptions } from './ClosingOptions';
import { moveIcons } from './FindingHistory';
import type { Moves } from './useMoves';

const WORDS: Record<FindingStatus, { button: string; prompt: string }> = {
  contained: { button: 'Contain', prompt: 'What was done to contain it?' },
  closed: { button: 'Close finding', prompt: 'What was done so that it stays fixed?' },
  open: { button: 'Reopen', prompt: 'Why is it being reopened?' },
};

/** The note and the buttons that move a finding. A refusal stays in view even when it leaves no move to make. */
export function MoveBar({ moves, areaName }: { moves: Moves; areaName: string }): ReactElement {
  const { allowed, form, moveTo, sending, error, cancel } = moves;
  const [next] = allowed;
  if (!next) return <FormError message={error} />;
  return (
    <>
      {allowed.includes('closed') && <ClosingOptions control={form.control} areaName={areaName} />}
      <FormError message={error} />
      <View>
        <FormText
          multiline
          lines={1}
          autoFocus={next === 'open'}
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
        {next === 'open' && <Button variant="secondary" label="Cancel" className="flex-1" onPress={cancel} />}
        {allowed.map((status) => (
          <Button
            key={status}
            variant={status === next ? 'primary' : 'secondary'}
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
