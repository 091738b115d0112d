import { describeDay, dotted, findingLabel } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/Callout';
import { DateField } from '@/components/ui/DateField';
import { Flag } from '@/components/ui/icons';
import { personOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { usePeople } from '@/hooks/usePeople';
import { usePlantTime } from '@/hooks/usePlantTime';
import { usePlant } from '@/hooks/useSession';
import { findingTerms } from '@/store/walk/draft';
import { FieldPair, IN_FIELD_PAIR } from './answerFields';
import type { StepProps } from './stepProps';

export function FindingFields({ step, edit }: StepProps): ReactElement {
  const { active } = usePeople();
  const { today } = usePlantTime();
  const terms = findingTerms(step, usePlant());
  return (
    <FieldPair>
      <SelectField
        label="Finding owner"
        placeholder="Area owner"
        className={IN_FIELD_PAIR}
        options={personOptions(active)}
        value={terms.ownerId}
        onChange={(ownerId) => edit({ ownerId })}
      />
      <DateField
        label="Due date"
        className={IN_FIELD_PAIR}
        min={today}
        value={terms.dueDate}
        onChange={(dueDate) => edit({ dueDate })}
      />
    </FieldPair>
  );
}

/** The server takes owner and due date only from the answer that opens a finding. */
export function RaisedFinding({ step: { audit, answer } }: Pick<StepProps, 'step'>): ReactElement {
  const { nameOf } = usePeople();
  const finding = audit.unclosedFindings.find(({ id }) => id === answer?.findingId);
  const { ownerId, dueDate } = finding ?? answer ?? {};
  const terms = dotted(nameOf(ownerId), dueDate ? `due ${describeDay(dueDate)}` : '');
  return (
    <Callout
      tone="neutral"
      icon={Flag}
      title={finding ? `Finding ${findingLabel(finding.number)} raised` : 'Finding raised'}
      message={terms}
    >
      <Text variant="meta">Its owner or an admin can reassign it under Findings.</Text>
    </Callout>
  );
}
