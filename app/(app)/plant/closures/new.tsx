export { NewClosureScreen as default } from '@/components/plant/NewClosureScreen';
