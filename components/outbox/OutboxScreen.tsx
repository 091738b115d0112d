import type { ReactElement } from 'react';
import { UnsentPhotos } from '@/components/photos/UnsentPhotos';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { DataList } from '@/components/ui/DataList';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { CheckCheck, CircleAlert, RefreshCw, ShieldCheck } from '@/components/ui/icons';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { useUnsent } from '@/hooks/useUnsent';
import { sendingAsked } from '@/store/deviceSlice';
import { retryRefused } from '@/store/outbox/queue';
import { selectEntries } from '@/store/outbox/selectors';
import { restoreSavedWork } from '@/store/savedWork';
import { EntryCard } from './EntryCard';
import { UnsentCritical } from './UnsentCritical';

function PartlyRead(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Callout
      tone="danger"
      icon={CircleAlert}
      title="More may be waiting than shows here"
      message="This device could not read all that it saved. Nothing has been deleted."
    >
      <Button
        variant="secondary"
        label="Read again"
        onPress={() => dispatch(restoreSavedWork())}
        className="self-start"
      />
    </Callout>
  );
}

export function OutboxScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const entries = useAppSelector(selectEntries);
  const partlyRead = useAppSelector(({ outbox }) => outbox.partlyRead);
  const { waiting, refused } = useUnsent();
  const sendNow = { label: 'Send now', icon: RefreshCw, onPress: () => dispatch(sendingAsked()) };
  const refusedEntries = entries.filter(({ refusal }) => refusal);
  const retryAll = (): Promise<void> =>
    dispatch(retryRefused(...refusedEntries.map(({ id }) => id))).catch(toast.error);
  const allSent = waiting.length + refused === 0 && !partlyRead;
  return (
    <DetailScreen
      narrow
      title="Unsent work"
      fallback="/"
      scroll={false}
      action={waiting.length > 0 ? sendNow : undefined}
    >
      <DataList
        narrow
        items={[...refusedEntries, ...entries.filter(({ refusal }) => !refusal)]}
        keyOf={({ id }) => id}
        renderCard={(entry) => <EntryCard entry={entry} />}
        header={
          <>
            <UnsentCritical />
            {partlyRead && <PartlyRead />}
            {waiting.length > 0 && (
              <Callout
                icon={ShieldCheck}
                title={`Saved on this device: ${waiting.join(', ')}`}
                message="Your work is sent as soon as the server can be reached, with its original times."
              />
            )}
            {refusedEntries.length > 1 && (
              <Button variant="secondary" icon={RefreshCw} label="Retry all" onPress={retryAll} />
            )}
          </>
        }
        footer={<UnsentPhotos />}
        empty={
          allSent ? (
            <EmptyState
              icon={CheckCheck}
              tone="success"
              title="Everything is sent"
              message="You can walk audits without a signal. Their answers wait here until it is back."
            />
          ) : undefined
        }
      />
    </DetailScreen>
  );
}
