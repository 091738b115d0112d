import { counted, describeRecurring, RECURRING, type Report } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { openFindings } from '@/components/navigation/links';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { formatDay } from '@/components/ui/dates';
import { ListRow } from '@/components/ui/ListRow';
import { IN_CARD_ROW } from './CardRow';
import { ShortList } from './ShortList';

export function RecurringCard({ report: { recurring, from, to, layer } }: { report: Report }): ReactElement {
  return (
    <Card title="Recurring issues" aria-label="Recurring issues" className={IN_CARD_ROW}>
      <ShortList
        items={recurring}
        first={3}
        empty={`No question has failed ${RECURRING.fails} times in ${RECURRING.days} days.`}
      >
        {(issue) => (
          <ListRow
            key={issue.questionId}
            title={issue.questionText}
            meta={
              describeRecurring(issue) + (issue.since < from ? ` · since ${formatDay(issue.since, to)}` : '')
            }
            trailing={<Badge tone="danger" label={counted(issue.failCount, 'fail')} />}
            onPress={() =>
              openFindings({ question: issue.questionId, layer, from: issue.since, to, standing: true })
            }
          />
        )}
      </ShortList>
    </Card>
  );
}
