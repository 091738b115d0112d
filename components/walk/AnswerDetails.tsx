import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Camera, MessageSquare } from '@/components/ui/icons';
import { usePlant } from '@/hooks/useSession';
import { followsFail } from '@/store/walk/draft';
import { FieldPair, IN_FIELD_PAIR, NoteField, PartAndOperator } from './answerFields';
import { AnswerPhotos } from './AnswerPhotos';
import type { StepProps } from './stepProps';

function requiredNote({ step, result }: StepProps): { label: string; hint?: string } | undefined {
  if (result === 'na') return { label: 'Why does it not apply?' };
  if (result && followsFail(step))
    return {
      label: 'Why is it a pass now?',
      hint: 'The finding stays, and its owner is told of the change.',
    };
  return undefined;
}

/** What goes with any answer but a fail. Note and photos stay folded away until they are wanted. */
export function AnswerDetails(props: StepProps): ReactElement {
  const { question, draft } = props.step;
  const { photoSetting } = usePlant();
  const [noteWantedOn, wantNoteOn] = useState<string>();
  const [photoWantedOn, wantPhotoOn] = useState<string>();
  const wantsNote = noteWantedOn === question.id;
  const required = requiredNote(props);
  const showsNote = wantsNote || Boolean(required || draft.note);
  const foldsPhotos = photoSetting && photoWantedOn !== question.id && draft.photoIds.length === 0;
  const unfold = { variant: 'secondary', className: IN_FIELD_PAIR } as const;
  return (
    <Card>
      <PartAndOperator {...props} />
      {showsNote && (
        <NoteField
          {...(required ?? { label: 'Note' })}
          autoFocus={wantsNote}
          value={draft.note}
          error={props.errors?.note}
          onFocus={() => wantNoteOn(question.id)}
          onChangeText={(note) => props.edit({ note })}
        />
      )}
      <AnswerPhotos {...props} offersMore={photoSetting && !foldsPhotos} />
      {(!showsNote || foldsPhotos) && (
        <FieldPair>
          {!showsNote && (
            <Button
              {...unfold}
              icon={MessageSquare}
              label="Add note"
              onPress={() => wantNoteOn(question.id)}
            />
          )}
          {foldsPhotos && (
            <Button {...unfold} icon={Camera} label="Add photo" onPress={() => wantPhotoOn(question.id)} />
          )}
        </FieldPair>
      )}
    </Card>
  );
}
