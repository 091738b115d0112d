import type { ReactElement } from 'react';
import { PhotoButtons } from '@/components/photos/PhotoButtons';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { attachPhoto, detachPhoto, photoRoom } from '@/store/walk/photos';
import type { StepProps } from './stepProps';

interface AnswerPhotosProps extends StepProps {
  offersMore: boolean;
  onSkip?: () => void;
}

export function AnswerPhotos({ step, edit, offersMore, onSkip }: AnswerPhotosProps): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const room = photoRoom(step);
  return (
    <>
      <PhotoStrip
        photoIds={step.draft.photoIds}
        onRemove={(id) => dispatch(detachPhoto(step, id)).catch(toast.error)}
      />
      {room === 0 && <Text variant="meta">An answer takes no more photos. Open one to remove it.</Text>}
      {room > 0 && offersMore && (
        <PhotoButtons
          subject={step.question.text}
          room={room}
          onAdd={(id) => dispatch(attachPhoto(step, id))}
          onAway={(awaitsPhoto) => edit({ awaitsPhoto })}
          onSkip={onSkip}
        />
      )}
    </>
  );
}
