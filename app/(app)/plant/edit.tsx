export { PlantEditorScreen as default } from '@/components/plant/PlantEditorScreen';
