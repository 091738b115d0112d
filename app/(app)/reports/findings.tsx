export { FindingsReportScreen as default } from '@/components/reports/FindingsReportScreen';
