export { HandOverScreen as default } from '@/components/schedules/HandOverScreen';
