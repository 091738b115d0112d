import { describeValue, dotted } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { formatInstant } from '@/components/ui/dates';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/hooks/useConfirm';
import { useHeldAudit } from '@/hooks/useHeldAudit';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useAreaName } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { discardRefused, retryRefused } from '@/store/outbox/queue';
import { isAnswerEntry, type OutboxEntry } from '@/store/outbox/types';
import { SyncBadge } from './SyncBadge';

const NAMES = { answer: 'answer', completion: 'submission', excuse: 'excuse' };

function describe(entry: OutboxEntry): { title: string; detail?: string; at?: string } {
  if (isAnswerEntry(entry)) {
    const { item, question, result } = entry;
    const detail = dotted(`Answer: ${describeValue(question, item.value)}`, result === 'fail' && 'failed');
    return { title: question.text, detail, at: item.answeredAt };
  }
  const { item } = entry;
  return item.kind === 'completion'
    ? { title: 'Audit submitted', at: item.answeredAt }
    : { title: 'Line not running', detail: item.reason, at: item.excusedAt };
}

function RefusedActions({ entry, mayCorrect }: { entry: OutboxEntry; mayCorrect: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { id, item } = entry;
  const correct = (): void =>
    router.push(`/walk/${item.auditId}${item.kind === 'answer' ? `?question=${item.questionId}` : ''}`);
  const discard = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Discard this ${NAMES[item.kind]}?`,
      message: 'It is only on this device, and cannot be brought back.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (agreed) await dispatch(discardRefused(id)).catch(toast.error);
  };
  return (
    <View className="flex-row flex-wrap gap-2">
      {mayCorrect && <Button label="Correct" onPress={correct} className="grow" />}
      <Button
        variant="secondary"
        label="Retry"
        onPress={() => dispatch(retryRefused(id)).catch(toast.error)}
        className="grow"
      />
      <Button variant="dangerOutline" label="Discard" onPress={discard} className="grow" />
    </View>
  );
}

export function EntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const audit = useHeldAudit(entry.item.auditId);
  const area = useAreaName(audit?.areaId);
  const time = usePlantTime();
  const { title, detail, at } = describe(entry);
  const mayCorrect = isAnswerEntry(entry)
    ? audit !== undefined && audit.status !== 'completed'
    : entry.item.kind === 'completion' && audit?.status === 'in_progress';
  return (
    <Card aria-label={title} stripe={entry.refusal && 'danger'}>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="meta" className="shrink">
            {dotted(area, audit?.layer, at && formatInstant(at, time))}
          </Text>
          <SyncBadge sync={entry.refusal ? 'refused' : 'waiting'} />
        </View>
        <Text variant="cardTitle">{title}</Text>
        {detail ? <Text>{detail}</Text> : null}
        {entry.item.kind === 'completion' &&
          !entry.refusal &&
          audit?.answers.some(({ refusal }) => refusal) && (
            <Text>It waits for an answer that was not accepted.</Text>
          )}
      </View>
      {entry.refusal && (
        <>
          <Callout tone="danger" message={entry.refusal.message} />
          <RefusedActions entry={entry} mayCorrect={mayCorrect} />
        </>
      )}
    </Card>
  );
}
