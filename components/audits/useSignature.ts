import { type AuditRecord, type Sign, signerOf } from '@tierwalk/domain';
import { formatInstant } from '@/components/ui/dates';
import { usePlantTime } from '@/hooks/usePlantTime';

export function useSignature(record: AuditRecord): Sign {
  const time = usePlantTime();
  return signerOf(record, (at) => formatInstant(at, time));
}
