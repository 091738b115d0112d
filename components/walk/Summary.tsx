import { counted } from '@tierwalk/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { UnsentCritical } from '@/components/outbox/UnsentCritical';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Send } from '@/components/ui/icons';
import type { HeldAudit } from '@/store/outbox/types';
import { AnswerList } from './AnswerList';

const DOUBLE_TAP_MS = 400;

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

/** It appears where Next was and cannot be undone, so it lets a double tap pass first. */
export function SubmitButton({
  disabled,
  onPress,
}: {
  disabled: boolean;
  onPress: () => void;
}): ReactElement {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button label="Submit" icon={Send} disabled={disabled || isNew} className="flex-1" onPress={onPress} />
  );
}
