import { yupResolver } from '@hookform/resolvers/yup';
import { auditHandoverInput, canHandOver, type Audit } from '@tierwalk/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { auditorOptions } from '@/components/schedules/plans';
import { Button } from '@/components/ui/Button';
import { FormSelect } from '@/components/ui/Form';
import { FormError } from '@/components/ui/FormError';
import { ArrowLeftRight } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/components/ui/useSubmit';
import { usePeople } from '@/hooks/usePeople';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useExpired, useIsAdmin } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useHandOverAuditMutation } from '@/store/api/handovers';

function ReceiverSheet({ audit, onClose }: { audit: Audit; onClose: () => void }): ReactElement {
  const { people, nameOf } = usePeople();
  const toast = useToast();
  const [handOverAudit] = useHandOverAuditMutation();
  const others = auditorOptions(people, audit.layer).filter(({ value }) => value !== audit.assigneeId);
  const form = useForm({ resolver: yupResolver(auditHandoverInput) });
  const { submit, busy, error } = useSubmit(form, async ({ toUserId }) => {
    await handOverAudit({ id: audit.id, toUserId }).unwrap();
    toast.success(`Handed to ${nameOf(toUserId)}`);
    onClose();
  });
  return (
    <Sheet
      open
      title="Hand over this audit"
      onClose={onClose}
      footer={
        others.length > 0 && <Button label="Hand over" className="flex-1" busy={busy} onPress={submit} />
      }
    >
      {others.length > 0 ? (
        <FormSelect
          control={form.control}
          name="toUserId"
          label="Who takes over"
          hint="They get a notice. The schedule stays as it is."
          options={others}
        />
      ) : (
        <Text>Nobody else holds {audit.layer}. Give someone that layer in People & teams.</Text>
      )}
      <FormError message={error} />
    </Sheet>
  );
}

/** A "Hand over" button with its sheet. Admins see it for as long as the audit can change hands. */
export function HandOverButton({
  audit,
  className,
}: {
  audit: Audit;
  className?: string;
}): ReactElement | null {
  const isAdmin = useIsAdmin();
  const expired = useExpired();
  const { now } = usePlantTime();
  const [open, setOpen] = useState(false);
  if (!isAdmin || expired || !canHandOver(audit, now)) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={ArrowLeftRight}
        label="Hand over"
        className={className}
        onPress={() => setOpen(true)}
      />
      {open && <ReceiverSheet audit={audit} onClose={() => setOpen(false)} />}
    </>
  );
}
