import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Camera } from '@/components/ui/icons';
import { hasFinding } from '@/store/walk/draft';
import { NoteField, PartAndOperator } from './answerFields';
import { AnswerPhotos } from './AnswerPhotos';
import { FindingFields, RaisedFinding } from './FindingFields';
import type { StepProps } from './stepProps';

function FixedOnTheSpot({ step, errors, edit }: StepProps): ReactElement {
  const { fixedNote } = step.draft;
  const isRecorded = hasFinding(step) && Boolean(step.answer?.fixedNote);
  return (
    <>
      <Checkbox
        label="Fixed on the spot"
        hint="The finding goes straight to Contained."
        disabled={isRecorded}
        value={fixedNote !== null}
        onChange={(fixed) => edit({ fixedNote: fixed ? '' : null })}
      />
      {fixedNote !== null && (
        <NoteField
          label="What was done?"
          autoFocus={!fixedNote}
          disabled={isRecorded}
          value={fixedNote}
          error={errors?.fixedNote}
          onChangeText={(text) => edit({ fixedNote: text })}
        />
      )}
    </>
  );
}

/** A fail asks for evidence whatever the plant's photo setting, and takes its finding's owner and due date. */
export function FailDetails(props: StepProps): ReactElement {
  const { step, edit } = props;
  const [skipped, setSkipped] = useState(false);
  const hasPhotos = step.draft.photoIds.length > 0;
  const title = hasPhotos ? 'Evidence photos' : 'Add an evidence photo';
  return (
    <Card title={skipped ? undefined : title}>
      {skipped ? (
        <Button variant="secondary" icon={Camera} label="Add photo" onPress={() => setSkipped(false)} />
      ) : (
        <AnswerPhotos {...props} offersMore onSkip={hasPhotos ? undefined : () => setSkipped(true)} />
      )}
      {hasFinding(step) ? <RaisedFinding step={step} /> : <FindingFields {...props} />}
      <PartAndOperator {...props} />
      <NoteField
        label="Note"
        placeholder="What did you see?"
        value={step.draft.note}
        onChangeText={(note) => edit({ note })}
      />
      <FixedOnTheSpot {...props} />
    </Card>
  );
}
