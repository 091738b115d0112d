export { ScheduleEditorScreen as default } from '@/components/schedules/ScheduleEditorScreen';
