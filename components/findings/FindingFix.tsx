import { CAUSE_LABELS, counted, describeRecheck, type FindingDetail, findingLabel } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openFinding } from '@/components/navigation/links';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Hourglass, Repeat, ShieldCheck } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

function RecheckRow({ recheck, areaName }: Pick<FindingDetail, 'recheck' | 'areaName'>): ReactElement | null {
  if (!recheck) return null;
  const { held, wanted, failedFindingId: id, failedFindingNumber: number } = recheck;
  const row = { title: describeRecheck(recheck), divider: false };
  if (id && number) {
    const meta = `The fix did not hold. See ${findingLabel(number)}.`;
    return <ListRow {...row} icon={Repeat} tone="danger" meta={meta} onPress={() => openFinding(id)} />;
  }
  return held < wanted ? (
    <ListRow
      {...row}
      icon={Hourglass}
      meta={`To be asked in ${counted(wanted - held, 'more audit')} of ${areaName}.`}
    />
  ) : (
    <ListRow {...row} icon={ShieldCheck} tone="success" meta={`It passed each time in ${areaName}.`} />
  );
}

/** What was recorded on closing, and whether the fix held. */
export function FindingFix({ finding }: { finding: FindingDetail }): ReactElement | null {
  const { cause, afterPhotoId, recheck } = finding;
  if (!cause && !afterPhotoId && !recheck) return null;
  return (
    <Card title={recheck ? 'Did the fix hold?' : 'The fix'}>
      <RecheckRow {...finding} />
      {cause && <Facts facts={{ Cause: CAUSE_LABELS[cause] }} />}
      {afterPhotoId ? (
        <View className="gap-1">
          <Text variant="meta">After photo</Text>
          <PhotoStrip photoIds={[afterPhotoId]} />
        </View>
      ) : null}
    </Card>
  );
}
