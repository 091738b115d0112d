export { NewShiftScreen as default } from '@/components/plant/ShiftEditor';
