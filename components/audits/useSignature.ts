import { type AuditRecord, type Sign, signerOf } from '@tierwalk/domain';
import { formatWallTime } from '@/components/ui/dates';
import { usePlantTime } from '@/hooks/usePlantTime';

export function useSignature(record: AuditRecord): Sign {
  const { today, wallTimeOf } = usePlantTime();
  return signerOf(record, (at) => formatWallTime(wallTimeOf(at), today));
}
