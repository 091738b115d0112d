import {
  auditFilters,
  exportName,
  findingFilters,
  LIMITS,
  type ReportFilters,
  reportFilters,
  SHEET_FORMATS,
  SHEET_TITLES,
  type SheetKind,
  workbookTooLarge,
} from '@tierwalk/domain';
import pLimit, { type Limit } from 'p-limit';
import type { Schema } from 'yup';
import { type Route, route } from '../../http/route';
import type { Services } from '../../services';
import { sheetDownload } from '../../sheets/sheetDownload';
import { answersSheet } from './sheets/answers';
import { auditsSheet } from './sheets/audits';
import { findingsSheet } from './sheets/findings';
import type { Sheet } from './sheets/sheet';

interface Lanes {
  /** For files that hold a connection for as long as their reader takes. */
  streamed: Limit;
  /** For files that are built in memory. */
  built: Limit;
}

const READ = { method: 'get', snapshot: true } as const;

function sheetRoutes<Filters extends ReportFilters, Row>(
  kind: SheetKind,
  input: Schema<Filters>,
  sheet: Sheet<Filters, Row>,
  lanes: Lanes,
): Route[] {
  return SHEET_FORMATS.map((format) =>
    route({
      ...READ,
      path: `/exports/${kind}.${format}`,
      access: 'member',
      lane: format === 'csv' ? lanes.streamed : lanes.built,
      input,
      handler: async (scope, filters) => {
        if (format === 'xlsx' && (await sheet.exceeds(scope, filters, LIMITS.workbookRows)))
          throw workbookTooLarge(kind);
        return sheetDownload(format, {
          fileName: exportName(kind, filters, scope.today),
          title: SHEET_TITLES[kind],
          ...(await sheet.read(scope, filters)),
        });
      },
    }),
  );
}

/** The PDF code, with its library and fonts, loads on first use: most processes never need its memory. */
export function exportRoutes({ photos }: Services): Route[] {
  // Together they leave half of the pool's connections to the floor's work.
  const lanes = { streamed: pLimit(3), built: pLimit(2) };
  return [
    ...sheetRoutes('findings', findingFilters, findingsSheet, lanes),
    ...sheetRoutes('audits', auditFilters, auditsSheet, lanes),
    ...sheetRoutes('answers', auditFilters, answersSheet, lanes),
    route({
      ...READ,
      path: '/audits/:id/record.pdf',
      access: 'member',
      lane: lanes.built,
      handler: async (scope) => (await import('./record')).exportRecord(scope, photos, scope.id),
    }),
    route({
      ...READ,
      path: '/exports/evidence.pdf',
      access: 'admin',
      lane: lanes.built,
      input: reportFilters,
      handler: async (scope, filters) => (await import('./pack/pack')).exportPack(scope, photos, filters),
    }),
  ];
}
