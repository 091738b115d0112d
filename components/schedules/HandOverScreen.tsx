import { yupResolver } from '@hookform/resolvers/yup';
import { counted, handoverInput, type HandoverInput, lastPlannedDay, type Layer } from '@tierwalk/domain';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { DaysFields } from '@/components/plant/DaysFields';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormSelect } from '@/components/ui/Form';
import { Info, TriangleAlert } from '@/components/ui/icons';
import { usePeople } from '@/hooks/usePeople';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useToast } from '@/hooks/useToast';
import { useHandOverDatesMutation } from '@/store/api/handovers';
import { HandoversCard } from './HandoversCard';

export function HandOverScreen(): ReactElement {
  const { active, nameOf } = usePeople();
  const { today } = usePlantTime();
  const toast = useToast();
  const [handOverDates] = useHandOverDatesMutation();
  const form = useForm({ resolver: yupResolver(handoverInput), defaultValues: { from: today, to: today } });
  const [leftOver, setLeftOver] = useState<string>();
  const auditors = active
    .filter(({ layers }) => layers.length > 0)
    .map(({ id, displayName, layers }) => ({ value: id, label: `${displayName} (${layers.join(', ')})` }));

  /** The form stays open while some audits still need someone, so that they can go to a second person. */
  const handOver = async (input: HandoverInput): Promise<boolean> => {
    const { handed, kept } = await handOverDates(input).unwrap();
    const [giver, receiver] = [nameOf(input.fromUserId), nameOf(input.toUserId)];
    const layersOf = (userId: string): Layer[] => active.find(({ id }) => id === userId)?.layers ?? [];
    const reachesPastPlan = input.to > lastPlannedDay(today);
    if (handed === 0 && !reachesPastPlan) {
      form.setError('fromUserId', { message: `${giver} has no unstarted audits on these days` });
      return false;
    }
    toast.success(`${reachesPastPlan ? 'Audits' : counted(handed, 'audit')} handed to ${receiver}`);

    const mayKeepLater =
      reachesPastPlan &&
      layersOf(input.fromUserId).some((layer) => !layersOf(input.toUserId).includes(layer));
    if (kept === 0 && !mayKeepLater) return true;
    const left = kept > 0 ? `still has ${counted(kept, 'audit')}` : 'may still get audits';
    form.reset(input);
    setLeftOver(
      `${giver} ${left} on a layer that ${receiver} does not hold. Choose someone for the rest, or close.`,
    );
    return false;
  };

  return (
    <EditorScreen title="Hand over audits" fallback="/schedules" form={form} onSave={handOver}>
      {leftOver && <Callout alert tone="warning" icon={TriangleAlert} message={leftOver} />}
      <FormProvider {...form}>
        <Card>
          <FormSelect control={form.control} name="fromUserId" label="Who is away" options={auditors} />
          <DaysFields />
          <FormSelect control={form.control} name="toUserId" label="Who takes over" options={auditors} />
        </Card>
      </FormProvider>
      <Callout
        icon={Info}
        message="This moves the unstarted audits whose shift, week or month touches these days. The schedules stay as they are, and the one who takes over gets a notice."
      />
      <HandoversCard />
    </EditorScreen>
  );
}
