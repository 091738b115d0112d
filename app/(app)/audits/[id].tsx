export { AuditRecordScreen as default } from '@/components/audits/AuditRecordScreen';
