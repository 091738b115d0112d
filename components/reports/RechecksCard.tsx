import {
  describeRecheck,
  describeRechecks,
  findingLabel,
  type FindingsReport,
  type RecheckOutcome,
  recheckOutcome,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { openFinding } from '@/components/navigation/links';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/config/theme';
import { ShortList } from './ShortList';

const TONES: Record<RecheckOutcome, Tone> = { held: 'success', failed: 'danger', waiting: 'neutral' };

export function RechecksCard({ rechecks }: Pick<FindingsReport, 'rechecks'>): ReactElement {
  const failedFirst = [...rechecks.latest].sort(
    (a, b) => Number(!a.failedFindingId) - Number(!b.failedFindingId),
  );
  return (
    <Card title="Did the fix hold?">
      {rechecks.count > 0 && <Text>{describeRechecks(rechecks)}</Text>}
      <ShortList
        items={failedFirst}
        count={rechecks.count}
        first={4}
        empty="No finding was closed with a recheck on these dates. When you close one, have its question asked again in the area’s next audits."
      >
        {(fix) => (
          <ListRow
            key={fix.findingId}
            title={fix.questionText}
            meta={`${findingLabel(fix.number)} · ${fix.areaName}`}
            trailing={<Badge tone={TONES[recheckOutcome(fix)]} label={describeRecheck(fix)} />}
            onPress={() => openFinding(fix.findingId)}
          />
        )}
      </ShortList>
    </Card>
  );
}
