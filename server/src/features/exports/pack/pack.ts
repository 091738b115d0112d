import { describeDates, dotted, exportName, type ReportFilters, withDefaultRange } from '@tierwalk/domain';
import type { Download } from '../../../http/download';
import type { ActorScope } from '../../../http/route';
import type { Row } from '../../../pdf/flow';
import { pdfDownload } from '../../../pdf/pdfDownload';
import { block, row, ruleAbove, subheading } from '../../../pdf/rows';
import { type Content, stack, text, write } from '../../../pdf/text';
import { TYPE } from '../../../pdf/theme';
import type { PhotoStore } from '../../photos/photoStore';
import { imprintOf } from '../printing';
import { checkPackSize, type Evidence, loadEvidence } from './evidence';
import { findingFigures, findingHistories } from './findings';
import { planAgainstActual } from './grid';
import { gaps, people, questionChanges, recurringIssues } from './lists';
import { summary, weeks } from './summary';

/** What follows the first page, by title. */
const SECTIONS: Record<string, (title: string, evidence: Evidence) => Iterable<Row>> = {
  'Plan against actual': planAgainstActual,
  'Done and missed by week': weeks,
  People: people,
  'Coverage gaps': gaps,
  'Recurring issues': recurringIssues,
  'Findings in figures': findingFigures,
  'Findings and their history': findingHistories,
  'Question changes': questionChanges,
};

function* contents(pageOf: (section: string) => number): Generator<Row> {
  yield subheading('Contents');
  for (const title of Object.keys(SECTIONS)) {
    const page: Content = (width) => [
      {
        height: 0,
        draw: (pen, x, y) => write(pen, String(pageOf(title)), { ...TYPE.body, align: 'right' }, x, y, width),
      },
    ];
    yield row(
      [
        [undefined, text(title, TYPE.body)],
        [40, page],
      ],
      { padding: 3.5, ground: ruleAbove },
    );
  }
}

/** What a customer's auditor asks for, for a range of dates. */
export async function exportPack(
  scope: ActorScope,
  photos: PhotoStore,
  filters: ReportFilters,
): Promise<Download> {
  const { plant, today } = scope;
  const query = withDefaultRange(filters, today);
  await checkPackSize(scope, query);
  const evidence = await loadEvidence(scope, photos, query);
  const cover = stack(
    text('Layered process audits · Evidence pack', TYPE.lead),
    text(plant.name, TYPE.title),
    text(dotted(describeDates(query), query.layer ? `${query.layer} only` : 'All layers'), TYPE.lead),
  );
  return pdfDownload({
    fileName: exportName('evidence-pack', query, today),
    title: dotted('Evidence pack', plant.name, describeDates(query), query.layer),
    imprint: imprintOf(scope),
    *rows(pageOf) {
      yield block(cover, { padding: 12 });
      yield* summary('Summary', evidence);
      yield* contents(pageOf);
      for (const [title, section] of Object.entries(SECTIONS)) yield* section(title, evidence);
    },
  });
}
