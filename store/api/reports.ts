import type {
  FindingsReport,
  IntegrityReport,
  PeopleReport,
  PlanGrid,
  Report,
  ReportQuery,
} from '@tierwalk/domain';
import { api } from './base';

export const {
  useReportQuery,
  usePlanGridQuery,
  usePeopleReportQuery,
  useFindingsReportQuery,
  useIntegrityReportQuery,
} = api.injectEndpoints({
  endpoints: (build) => {
    const reportAt = <Result>(url: string) =>
      build.query<Result, ReportQuery>({
        query: (params) => ({ url, params }),
        providesTags: ['Report'],
      });
    return {
      report: reportAt<Report>('/reports'),
      planGrid: reportAt<PlanGrid>('/reports/plan'),
      peopleReport: reportAt<PeopleReport>('/reports/people'),
      findingsReport: reportAt<FindingsReport>('/reports/findings'),
      integrityReport: reportAt<IntegrityReport>('/reports/integrity'),
    };
  },
});
