export { NewAreasScreen as default } from '@/components/plant/AreaEditors';
