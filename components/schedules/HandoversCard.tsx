import type { Handover } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { formatRange } from '@/components/ui/dates';
import { IconButton } from '@/components/ui/IconButton';
import { Trash } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/hooks/useConfirm';
import { usePeople } from '@/hooks/usePeople';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useToast } from '@/hooks/useToast';
import { useHandoversQuery, useWithdrawHandoverMutation } from '@/store/api/handovers';

function HandoverRow({ handover }: { handover: Handover }): ReactElement {
  const { nameOf } = usePeople();
  const { today } = usePlantTime();
  const confirm = useConfirm();
  const toast = useToast();
  const [withdrawHandover] = useWithdrawHandoverMutation();
  const title = `${nameOf(handover.toUserId)} for ${nameOf(handover.fromUserId)}`;
  const withdraw = async (): Promise<void> => {
    const message = 'Its unstarted audits go back to whoever the schedule names.';
    if (await confirm({ title: 'Withdraw this hand-over?', message, confirmLabel: 'Withdraw', danger: true }))
      await withdrawHandover(handover.id)
        .unwrap()
        .then(() => toast.success('Hand-over withdrawn'), toast.error);
  };
  return (
    <ListRow
      title={title}
      meta={formatRange(handover.from, handover.to, today)}
      trailing={
        <IconButton icon={Trash} label={`Withdraw: ${title}`} className="-my-2 -mr-3" onPress={withdraw} />
      }
    />
  );
}

/** The hand-overs whose days are not over. It takes no room while there are none. */
export function HandoversCard(): ReactElement | null {
  const { data: handovers = [] } = useHandoversQuery();
  if (handovers.length === 0) return null;
  return (
    <Card title="Who is standing in">
      <View className="-mb-2">
        {handovers.map((handover) => (
          <HandoverRow key={handover.id} handover={handover} />
        ))}
      </View>
    </Card>
  );
}
