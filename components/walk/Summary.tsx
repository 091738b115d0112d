import { counted } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { UnsentCritical } from '@/components/outbox/UnsentCritical';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import type { HeldAudit } from '@/store/outbox/types';
import { AnswerList } from './AnswerList';

interface SummaryProps {
  audit: HeldAudit;
  unfinished: number[];
  onOpen: (place: number) => void;
}

export function Summary({ audit, unfinished, onOpen }: SummaryProps): ReactElement {
  const [first] = unfinished;
  return (
    <>
      {first !== undefined && (
        <Callout
          tone="warning"
          title={`${counted(unfinished.length, 'question')} left`}
          message="Answer every question before you submit."
        >
          <Button variant="secondary" label={`Go to question ${first + 1}`} onPress={() => onOpen(first)} />
        </Callout>
      )}
      <UnsentCritical auditId={audit.id} />
      <AnswerList {...{ audit, unfinished, onOpen }} />
    </>
  );
}
