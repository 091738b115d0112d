import type { AuditFilters, FindingFilters } from '@tierwalk/domain';
import { router } from 'expo-router';

export function openFiltered(pathname: string, filters: object): void {
  const given = Object.entries(filters).filter(([, value]) => value !== undefined);
  router.push({ pathname, params: Object.fromEntries(given.map(([name, value]) => [name, String(value)])) });
}

export const openFindings = (filters: FindingFilters): void => openFiltered('/findings', filters);
export const openAudits = (filters: AuditFilters): void => openFiltered('/audits', filters);
export const openFinding = (id: string): void => router.push(`/findings/${id}`);
export const openAudit = (id: string): void => router.push(`/audits/${id}`);
