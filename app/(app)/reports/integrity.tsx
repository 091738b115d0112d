export { IntegrityScreen as default } from '@/components/reports/IntegrityScreen';
