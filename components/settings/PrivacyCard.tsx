import { DELETION_DAYS, REMOVED_USER } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useDeletionDeadline } from '@/components/people/DeletionRequest';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { formatDay } from '@/components/ui/dates';
import { Hourglass } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { type Confirmation, useConfirm } from '@/hooks/useConfirm';
import { useUser } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useSetDeletionRequestMutation } from '@/store/api/users';

const REQUESTING: Confirmation = {
  title: 'Request data deletion?',
  message: `An admin confirms it within ${DELETION_DAYS} days. Your name, e-mail and password are then erased for good, and you can no longer sign in.`,
  confirmLabel: 'Send request',
  danger: true,
};

export function PrivacyCard(): ReactElement {
  const deadline = useDeletionDeadline(useUser());
  const confirm = useConfirm();
  const toast = useToast();
  const [setRequested, { isLoading }] = useSetDeletionRequestMutation();
  const toggleRequest = async (): Promise<void> => {
    if (deadline || (await confirm(REQUESTING))) await setRequested(!deadline).unwrap().catch(toast.error);
  };
  return (
    <Card title="Your data">
      <Text>
        Tierwalk keeps your name and e-mail, and the answers, notes and photos that you record. After a
        deletion your plant keeps those records under “{REMOVED_USER}”.
      </Text>
      {deadline && (
        <Callout
          tone="warning"
          icon={Hourglass}
          title="Deletion requested"
          message={`An admin has until ${formatDay(deadline)} to confirm it.`}
        />
      )}
      <Button
        variant={deadline ? 'secondary' : 'dangerOutline'}
        label={deadline ? 'Withdraw request' : 'Request data deletion'}
        busy={isLoading}
        onPress={toggleRequest}
        className="md:self-start"
      />
    </Card>
  );
}
