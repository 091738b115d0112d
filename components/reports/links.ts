import type { ReportQuery } from '@tierwalk/domain';
import { openFiltered } from '@/components/navigation/links';

/** A report holds its query beside its figures, and only the query belongs in a link. */
export const queryOf = ({ from, to, layer }: ReportQuery): ReportQuery => ({ from, to, layer });

export type ReportName = 'plan' | 'people' | 'findings' | 'integrity';

export const openReport = (name: ReportName, query: ReportQuery): void =>
  openFiltered(`/reports/${name}`, query);
export const openExport = (query: ReportQuery): void => openFiltered('/reports/export', query);
