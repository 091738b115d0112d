export { PlantSetupScreen as default } from '@/components/plant/setup/PlantSetupScreen';
