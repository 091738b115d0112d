export { EditAreaScreen as default } from '@/components/plant/AreaEditors';
