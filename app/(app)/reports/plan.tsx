export { PlanScreen as default } from '@/components/reports/PlanScreen';
