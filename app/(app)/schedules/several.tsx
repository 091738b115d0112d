export { BulkScheduleScreen as default } from '@/components/schedules/BulkScheduleScreen';
