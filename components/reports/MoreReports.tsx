import type { ReportQuery } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Grid3x3, type Icon, ShieldCheck, Users, Wrench } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { mayOpen } from '@/config/navigation';
import { useUser } from '@/hooks/useSession';
import { openReport, REPORT_TITLES, type ReportName } from './links';

const REPORTS: { name: ReportName; icon: Icon; meta: string }[] = [
  { name: 'plan', icon: Grid3x3, meta: 'By area and shift, with a reason for each hole' },
  { name: 'people', icon: Users, meta: 'Done, missed, and when each leader last audited' },
  { name: 'findings', icon: Wrench, meta: 'Age, time to close, causes, and whether fixes held' },
  { name: 'integrity', icon: ShieldCheck, meta: 'Fail rates by layer, disagreements and very fast audits' },
];

export function MoreReports({ query }: { query: ReportQuery }): ReactElement {
  const { role } = useUser();
  return (
    <Card title="More reports">
      <View className="-mb-2 md:flex-row md:flex-wrap md:justify-between">
        {REPORTS.filter(({ name }) => mayOpen(role, `/reports/${name}`)).map(({ name, ...row }) => (
          <View key={name} className="md:w-[48%]">
            <ListRow {...row} title={REPORT_TITLES[name]} onPress={() => openReport(name, query)} />
          </View>
        ))}
      </View>
    </Card>
  );
}
