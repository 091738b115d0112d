import {
  type BankTally,
  BLANK_QUESTION,
  byId,
  changedFields,
  counted,
  type ImportOptions,
  type ImportPreview,
  type ImportRow,
  type Question,
  withExpectedFlipped,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { MemberContext } from '../../http/route';
import { editPlan } from '../planning/replan';
import { firstVersion, nextVersion } from '../questions/edits';
import { loadPlantNames, loadQuestions } from '../questions/queries';
import { saveVersions } from '../questions/saveVersions';
import { cellReaders, isAmbiguous } from './cells';
import { brokenRules, compose, extended } from './compose';
import { flagRepeats, matchBank } from './matchBank';
import { readEntry } from './readEntry';
import { readText } from './readText';
import { readWorkbook } from './readWorkbook';
import { type Sheet, unreadableFile } from './sheet';
import { type Entry, findTable } from './table';

const ZIP_SIGNATURE = 'PK\u0003\u0004';

async function readSheets({ file }: MemberContext): Promise<Sheet[]> {
  if (!file) throw unreadableFile('Choose a file to import.');
  const { buffer, originalname } = file;
  const sheets =
    buffer.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE
      ? await readWorkbook(buffer)
      : [{ name: 'Text', rows: await readText(buffer, originalname) }];
  return sheets.filter(({ rows }) => rows.length > 0);
}

type PlannedRow = ImportRow & { banked: Question | undefined };

/** What importing would make of each row. The preview shows it, and the import saves it. */
async function planRows(
  tx: Knex,
  entries: Entry[],
  { defaults, decimalMark, flip }: ImportOptions,
): Promise<PlannedRow[]> {
  const names = await loadPlantNames(tx);
  const bank = await loadQuestions(tx);
  const sources = byId(bank);
  const readers = cellReaders(names, decimalMark);
  const statements = entries.map((entry) =>
    readEntry(entry, sources.get(String(entry.cells.id)), readers, names),
  );
  flagRepeats(statements);

  const matches = matchBank(statements, bank);
  const blank = { ...BLANK_QUESTION, areaIds: names.areas.map(({ id }) => id), ...defaults };
  const flipped = new Set(flip);
  return statements.map((statement) => {
    const { line, given, problems } = statement;
    const banked = matches.get(statement);
    const composed = compose(banked ? extended(banked, defaults) : blank, given);
    const question = flipped.has(line) ? withExpectedFlipped(composed) : composed;
    return {
      line,
      question,
      problems: problems.length > 0 ? problems : brokenRules(question, given),
      changes: banked ? changedFields(banked, question) : null,
      banked,
    };
  });
}

export async function previewImport(context: MemberContext, options: ImportOptions): Promise<ImportPreview> {
  const sheets = await readSheets(context);
  const { entries, ...table } = findTable(sheets, options);
  const rows = await planRows(context.tx, entries, options);
  return {
    rows: rows.map(({ banked, ...row }) => row),
    ...table,
    sheets: sheets.map(({ name }) => name),
    asksDecimalMark: entries.some(
      ({ cells }, place) =>
        (isAmbiguous(cells.min) || isAmbiguous(cells.max)) &&
        Boolean(options.decimalMark ?? rows[place]?.problems.length),
    ),
  };
}

/** All or nothing: a row with a problem has to be left out by its line. */
export async function importQuestions(context: MemberContext, options: ImportOptions): Promise<BankTally> {
  const { entries } = findTable(await readSheets(context), options);
  const skipped = new Set(options.skip);
  return editPlan(context, async () => {
    const rows = (await planRows(context.tx, entries, options)).filter(({ line }) => !skipped.has(line));
    const faulty = rows.filter(({ problems }) => problems.length > 0);
    if (faulty[0])
      throw unreadableFile(
        `Row ${faulty[0].line}: ${faulty[0].problems[0]}. Nothing was imported. Correct or leave out ${counted(faulty.length, 'row')}.`,
      );

    const versions = rows
      .filter(({ changes }) => changes?.length !== 0)
      .map(({ banked, question }) =>
        banked ? nextVersion(banked, question) : firstVersion(context.plant.id, question),
      );
    await saveVersions(context, versions);
    const created = versions.filter(({ version }) => version === 1).length;
    return { created, updated: versions.length - created, unchanged: rows.length - versions.length };
  });
}
