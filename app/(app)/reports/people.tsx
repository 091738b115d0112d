export { PeopleReportScreen as default } from '@/components/reports/PeopleReportScreen';
