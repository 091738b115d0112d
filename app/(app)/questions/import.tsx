export { ImportScreen as default } from '@/components/questions/import/ImportScreen';
