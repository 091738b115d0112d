import {
  ANSWER_TYPE_LABELS,
  CHOICE_LABELS,
  IMPORT_FIELDS,
  IMPORT_LABELS,
  type ImportField,
  type Question,
  SEVERITY_LABELS,
  type SheetFormat,
} from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import type { Download } from '../../http/download';
import { sheetDownload, type SheetValue, yesOrNo } from '../../sheets/sheetDownload';
import { loadPlantNames, loadQuestions, type Named, type PlantNames } from './queries';

const WIDTHS: Partial<Record<ImportField, number>> = {
  text: 70,
  areaIds: 30,
  guidance: 50,
  reactionPlan: 50,
  id: 38,
};

function listed(known: Named[], ids: string[]): string {
  return known
    .filter(({ id }) => ids.includes(id))
    .map(({ name }) => name)
    .join('; ');
}

export function exportedCell(
  question: Question,
  field: Exclude<ImportField, 'limits'>,
  { areas, teams }: PlantNames,
): SheetValue {
  switch (field) {
    case 'answerType':
      return ANSWER_TYPE_LABELS[question.answerType];
    case 'expected':
      return question.expected && CHOICE_LABELS[question.expected];
    case 'severity':
      return SEVERITY_LABELS[question.severity];
    case 'layers':
      return question.layers.toSorted().join(' ');
    case 'areaIds':
      return listed(areas, question.areaIds);
    case 'alertTeamIds':
      return listed(teams, question.alertTeamIds);
    case 'allowNa':
    case 'alwaysAsk':
    case 'active':
      return yesOrNo(question[field]);
    default:
      return question[field];
  }
}

export async function exportBank({ tx, today }: PlantScope, format: SheetFormat): Promise<Download> {
  const names = await loadPlantNames(tx);
  return sheetDownload<Question>(format, {
    fileName: `questions-${today}`,
    title: 'Questions',
    batches: [await loadQuestions(tx)],
    columns: IMPORT_FIELDS.filter((field) => field !== 'limits').map((field) => ({
      title: IMPORT_LABELS[field],
      width: WIDTHS[field],
      value: (question) => exportedCell(question, field, names),
    })),
  });
}
