export { WalkScreen as default } from '@/components/walk/WalkScreen';
