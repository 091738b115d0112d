import type { AuditFilters, FindingFilters, ReportQuery } from '@tierwalk/domain';
import { router } from 'expo-router';

function open(pathname: string, filters: object): void {
  const given = Object.entries(filters).filter(([, value]) => value !== undefined);
  router.push({ pathname, params: Object.fromEntries(given.map(([name, value]) => [name, String(value)])) });
}

/** A report holds its query beside its figures, and only the query belongs in a link. */
export const queryOf = ({ from, to, layer }: ReportQuery): ReportQuery => ({ from, to, layer });

export type ReportName = 'plan' | 'people' | 'findings' | 'integrity';

export const openReport = (name: ReportName, query: ReportQuery): void => open(`/reports/${name}`, query);
export const openExport = (query: ReportQuery): void => open('/reports/export', query);
export const openFindings = (filters: FindingFilters): void => open('/findings', filters);
export const openAudits = (filters: AuditFilters): void => open('/audits', filters);
export const openFinding = (id: string): void => router.push(`/findings/${id}`);
export const openAudit = (id: string): void => router.push(`/audits/${id}`);
