import { describeDay, dotted, isOverdue, isUnfinished, statusAt } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { UnsentCritical } from '@/components/outbox/UnsentCritical';
import { AlarmClock, ClipboardCheck, House } from '@/components/ui/icons';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryPending, StaleNotice } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatCard, StatRow } from '@/components/ui/StatCard';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { usePlant, useUser } from '@/hooks/useSession';
import { useShownSelector } from '@/hooks/useShownSelector';
import { useWidth } from '@/hooks/useWidth';
import { offlineApi } from '@/store/api/offline';
import { selectHeldAudits } from '@/store/outbox/selectors';
import { MyAudits } from './MyAudits';
import { MyFindings } from './MyFindings';
import { NoAudits } from './NoAudits';
import { NothingLeft } from './NothingLeft';
import { PastAudits } from './PastAudits';
import { SetupSteps } from './SetupSteps';
import { isPast, todaysAudits } from './todaysAudits';
import { UnassignedAudits } from './UnassignedAudits';
import { runningShift } from './wording';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-3 md:flex-1">
      <Text variant="section" heading={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function HomeScreen(): ReactElement {
  const user = useUser();
  const plant = usePlant();
  const time = usePlantTime();
  const online = useOnline();
  const { isPhone } = useWidth();
  const auditsQuery = offlineApi.useMyAuditsQuery();
  const findingsQuery = offlineApi.useMyFindingsQuery();
  const queries = [
    auditsQuery,
    findingsQuery,
    offlineApi.endpoints.me.useQuerySubscription(),
    offlineApi.endpoints.people.useQuerySubscription(),
  ];
  const refetch = (): Promise<unknown> => Promise.all(queries.map((query) => query.refetch()));
  useRefetchOnFocus({ refetch });

  const audits = todaysAudits(useShownSelector(selectHeldAudits), plant, time);
  const current = audits.filter((audit) => !isPast(audit, time.now)).map(({ id }) => id);
  const past = audits.filter((audit) => isPast(audit, time.now)).map(({ id }) => id);
  const due = audits.filter((audit) => isUnfinished(statusAt(audit, time.now))).length;
  const overdue = findingsQuery.data?.filter((finding) => isOverdue(finding, time.today)).length;
  return (
    <Screen onRefresh={refetch}>
      <PageHeader
        icon={House}
        title="Today"
        subtitle={dotted(describeDay(time.today), runningShift(plant.shifts, time.wallTimeOf(time.now)))}
      />
      <UnsentCritical />
      <StatRow>
        <StatCard
          icon={ClipboardCheck}
          value={auditsQuery.data ? due : '–'}
          label={due === 1 ? 'Audit due' : 'Audits due'}
        />
        <StatCard
          icon={AlarmClock}
          tone={overdue ? 'danger' : undefined}
          value={overdue ?? '–'}
          label="Overdue"
          onPress={() => router.navigate(`/findings?owner=${user.id}&overdue=true`)}
        />
      </StatRow>
      {user.role === 'admin' && <UnassignedAudits />}
      {online && auditsQuery.data && !auditsQuery.isFetching && <StaleNotice query={auditsQuery} />}
      <View className="gap-4 md:flex-row md:items-start">
        <Section title="My audits">
          <MyAudits auditIds={current} />
          {current.length === 0 && past.length > 0 && <NothingLeft audits={audits} />}
          {!isPhone && <PastAudits auditIds={past} />}
          {auditsQuery.data ? (
            audits.length === 0 && <SetupSteps otherwise={<NoAudits />} />
          ) : (
            <QueryPending query={auditsQuery} />
          )}
        </Section>
        <Section title="My open findings">
          <MyFindings query={findingsQuery} />
        </Section>
        {isPhone && <PastAudits auditIds={past} />}
      </View>
    </Screen>
  );
}
