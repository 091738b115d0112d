import type { Finding } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FindingCard } from '@/components/findings/FindingCard';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyState';
import { CircleCheck } from '@/components/ui/icons';
import { type Query, QueryPending } from '@/components/ui/QueryView';
import { useUser } from '@/hooks/useSession';
import { useShownSelector } from '@/hooks/useShownSelector';
import { selectWaitingFindings } from '@/store/outbox/waitingFindings';
import { WaitingFindingCard } from './WaitingFindingCard';

const SHOWN = 20;

export function MyFindings({ query }: { query: Query<Finding[]> }): ReactElement {
  const user = useUser();
  const waiting = useShownSelector(selectWaitingFindings);
  const findings = query.data ?? [];
  return (
    <>
      {waiting.slice(-SHOWN).map((finding) => (
        <WaitingFindingCard key={finding.id} finding={finding} />
      ))}
      {findings.slice(0, SHOWN).map((finding) => (
        <FindingCard hideOwner key={finding.id} finding={finding} />
      ))}
      {findings.length > SHOWN && (
        <Button
          variant="secondary"
          label={`See all ${findings.length}`}
          onPress={() => router.navigate(`/findings?owner=${user.id}&status=unclosed`)}
        />
      )}
      {!query.data && <QueryPending query={query} />}
      {query.data && findings.length + waiting.length === 0 && (
        <EmptyCard
          icon={CircleCheck}
          title="No open findings"
          message="A failed check that you own shows here until it is closed."
        />
      )}
    </>
  );
}
