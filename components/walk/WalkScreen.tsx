import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchX } from '@/components/ui/icons';
import { QueryView } from '@/components/ui/QueryView';
import { useHeldAudit } from '@/hooks/useHeldAudit';
import { useAppDispatch } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { offlineApi } from '@/store/api/offline';
import type { HeldAudit } from '@/store/outbox/types';
import { answerOf } from '@/store/walk/draft';
import { recoverPhotos } from '@/store/walk/photos';
import { ClosedWalk } from './ClosedWalk';
import { Correction } from './Correction';
import { OpenWalk } from './OpenWalk';
import { useClosedReason } from './useClosedReason';

function UnknownAudit({ id }: { id: string }): ReactElement {
  return (
    <DetailScreen close narrow title="Audit" fallback="/">
      <QueryView query={offlineApi.useMyAuditsQuery()}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="This audit is not on your list"
            message="It may have ended, gone to someone else, or not be due yet."
            action={{ label: 'View the record', onPress: () => router.replace(`/audits/${id}`) }}
          />
        )}
      </QueryView>
    </DetailScreen>
  );
}

function usePhotoRecovery(): void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  useEffect(() => void dispatch(recoverPhotos()).catch(toast.error), [dispatch, toast]);
}

function Walk({ audit, questionId }: { audit: HeldAudit; questionId?: string }): ReactElement {
  const [refused] = useState(() =>
    audit.questions.find(({ id }) => id === questionId && answerOf(audit, id)?.refusal),
  );
  const closed = useClosedReason(audit);
  const [despiteExcuse, setDespiteExcuse] = useState(false);
  usePhotoRecovery();
  if (refused) return <Correction audit={audit} question={refused} />;
  if (!closed || (closed === 'excusedForNow' && despiteExcuse))
    return <OpenWalk audit={audit} startAt={questionId} />;
  return <ClosedWalk audit={audit} reason={closed} onWalkAnyway={() => setDespiteExcuse(true)} />;
}

export function WalkScreen(): ReactElement {
  const { id, question } = useLocalSearchParams<{ id: string; question?: string }>();
  const audit = useHeldAudit(id);
  return audit ? (
    <Walk key={`${id} ${question}`} audit={audit} questionId={question} />
  ) : (
    <UnknownAudit id={id} />
  );
}
