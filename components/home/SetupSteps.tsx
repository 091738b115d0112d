import type { PlantReadiness } from '@tierwalk/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CalendarRange, Check, ListChecks, UserPlus, type Icon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsAdmin } from '@/hooks/useSession';
import { useReadinessQuery } from '@/store/api/plant';

interface Step {
  title: string;
  icon: Icon;
  done: boolean;
  advice: string;
  actions: { label: string; href: Href }[];
}

function stepsOf({ hasQuestions, hasColleagues, hasSchedules, hasAudits }: PlantReadiness): Step[] {
  return [
    {
      title: 'Fill the question bank',
      icon: ListChecks,
      done: hasQuestions,
      advice: 'Write your checks, bring in your spreadsheet, or start from ours.',
      actions: [
        { label: 'Create your first question', href: '/questions/new' },
        { label: 'Use the starter set', href: '/questions/starter' },
        { label: 'Import questions', href: '/questions/import' },
      ],
    },
    {
      title: 'Invite your auditors',
      icon: UserPlus,
      done: hasColleagues,
      advice: 'Once they join, you can give them audits. Or walk the first ones yourself.',
      actions: [{ label: 'Invite people', href: '/people/invite' }],
    },
    {
      title: 'Schedule the audits',
      icon: CalendarRange,
      done: hasAudits,
      advice: hasSchedules
        ? 'No schedule has made an audit yet. Each needs questions for its layer and area.'
        : 'Every area and all three layers, in one step. Audits are due from then on.',
      actions: [
        hasSchedules
          ? { label: 'Check the schedules', href: '/schedules' }
          : { label: 'Schedule your areas', href: '/schedules/several' },
      ],
    },
  ];
}

function StepRow({ step, isNext }: { step: Step; isNext: boolean }): ReactElement {
  if (step.done) return <ListRow icon={Check} tone="success" title={step.title} meta="Done" />;
  return (
    <>
      <ListRow icon={step.icon} title={step.title} meta={step.advice} />
      <View className="gap-2 pb-3 md:flex-row md:flex-wrap">
        {step.actions.map(({ label, href }, index) => (
          <Button
            key={label}
            variant={isNext && index === 0 ? 'primary' : 'secondary'}
            label={label}
            onPress={() => router.push(href)}
          />
        ))}
      </View>
    </>
  );
}

/** Creating the plant counts as the first step. */
function StepsCard({ readiness }: { readiness: PlantReadiness }): ReactElement {
  const steps = stepsOf(readiness);
  const left = steps.filter(({ done }) => !done);
  const total = steps.length + 1;
  return (
    <Card
      title="Get to your first audit"
      trailing={<Text variant="meta">{`${total - left.length} of ${total} done`}</Text>}
    >
      <ProgressBar label="Set-up" value={total - left.length} max={total} />
      <View>
        <ListRow divider={false} icon={Check} tone="success" title="Set up the plant" meta="Done" />
        {steps.map((step) => (
          <StepRow key={step.title} step={step} isNext={step === left[0]} />
        ))}
      </View>
    </Card>
  );
}

/** What an admin's Home shows in place of audits, until the plant's first one exists. */
export function SetupSteps({ otherwise }: { otherwise: ReactElement }): ReactElement {
  const { data, isLoading } = useReadinessQuery(undefined, { skip: !useIsAdmin() });
  if (isLoading) return <LoadingState />;
  return data && !data.hasAudits ? <StepsCard readiness={data} /> : otherwise;
}
