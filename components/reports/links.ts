import type { ReportQuery } from '@tierwalk/domain';
import { openFiltered } from '@/components/navigation/links';

/** A report holds its query beside its figures, and only the query belongs in a link. */
export const queryOf = ({ from, to, layer }: ReportQuery): ReportQuery => ({ from, to, layer });

export const REPORT_TITLES = {
  plan: 'Plan against actual',
  people: 'Audits by person',
  findings: 'Findings and fixes',
  integrity: 'Are the audits real?',
};

export type ReportName = keyof typeof REPORT_TITLES;

export const openReport = (name: ReportName, query: ReportQuery): void =>
  openFiltered(`/reports/${name}`, query);
export const openExport = (query: ReportQuery): void => openFiltered('/reports/export', query);
