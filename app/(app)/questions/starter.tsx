export { StarterSetScreen as default } from '@/components/questions/StarterSetScreen';
