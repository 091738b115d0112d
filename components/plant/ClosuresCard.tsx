import { counted, type Area, type Closure } from '@tierwalk/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { formatRange } from '@/components/ui/dates';
import { IconButton } from '@/components/ui/IconButton';
import { Trash } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/hooks/useConfirm';
import { usePlantTime } from '@/hooks/usePlantTime';
import { usePlant } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useClosuresQuery, useRemoveClosureMutation } from '@/store/api/closures';
import { ListCard } from './ListCard';

const MOST_NAMED = 3;

function describeExtent({ areaIds }: Closure, areas: readonly Area[]): string {
  if (areaIds.length > MOST_NAMED) return counted(areaIds.length, 'area');
  return areas.flatMap(({ id, name }) => (areaIds.includes(id) ? name : [])).join(', ') || 'Whole plant';
}

function ClosureRow({ closure, today }: { closure: Closure; today: string }): ReactElement {
  const { areas } = usePlant();
  const [removeClosure] = useRemoveClosureMutation();
  const confirm = useConfirm();
  const toast = useToast();
  const { id, reason, from, to } = closure;
  const remove = async (): Promise<void> => {
    const confirmed = await confirm({
      title: `Remove “${reason}”?`,
      message: 'Audits will be due again on the days that are left of it.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (confirmed)
      await removeClosure(id)
        .unwrap()
        .then(() => toast.success('Closure removed'), toast.error);
  };
  return (
    <ListRow
      title={reason}
      meta={`${formatRange(from, to, today)} · ${describeExtent(closure, areas)}`}
      trailing={
        to >= today && (
          <IconButton icon={Trash} label={`Remove ${reason}`} className="-my-2 -mr-3" onPress={remove} />
        )
      }
    />
  );
}

/** `closures` come latest first. */
function ClosureList({ closures }: { closures: Closure[] }): ReactElement {
  const { today } = usePlantTime();
  const [withPast, setWithPast] = useState(false);
  const coming = closures.filter(({ to }) => to >= today).reverse();
  const past = closures.filter(({ to }) => to < today);
  return (
    <>
      {coming.length === 0 && (
        <Text className="pb-2">None planned. Add holidays and shutdowns, so that no audit is due then.</Text>
      )}
      {[...coming, ...(withPast ? past : [])].map((closure) => (
        <ClosureRow key={closure.id} closure={closure} today={today} />
      ))}
      {past.length > 0 && !withPast && (
        <Button
          variant="ghost"
          label={`Show ${counted(past.length, 'past closure')}`}
          onPress={() => setWithPast(true)}
        />
      )}
    </>
  );
}

export function ClosuresCard(): ReactElement {
  return (
    <ListCard title="Closures" addLabel="Add closure" addHref="/plant/closures/new">
      <QueryView query={useClosuresQuery()}>{(closures) => <ClosureList closures={closures} />}</QueryView>
    </ListCard>
  );
}
