export { EditShiftScreen as default } from '@/components/plant/ShiftEditor';
