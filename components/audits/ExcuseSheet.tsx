import { yupResolver } from '@hookform/resolvers/yup';
import { excuseInput } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/Form';
import { FormError } from '@/components/ui/FormError';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/components/ui/useSubmit';

const USUAL_REASONS = ['No orders', 'Maintenance', 'Changeover', 'Breakdown'];
const reasonInput = excuseInput.pick(['reason']);

interface ExcuseSheetProps {
  /** Such as "L1 audit of Press 2". */
  auditName: string;
  /** The sheet closes when this resolves, and shows why when it rejects. */
  onExcuse: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why an audit is excused. It is open for as long as it is mounted. */
export function ExcuseSheet({ auditName, onExcuse, onClose }: ExcuseSheetProps): ReactElement {
  const form = useForm({ resolver: yupResolver(reasonInput), defaultValues: { reason: '' } });
  const chosen = useWatch({ control: form.control, name: 'reason' });
  const { submit, busy, error } = useSubmit(form, ({ reason }) => onExcuse(reason).then(onClose));
  return (
    <Sheet
      open
      title="Line not running"
      onClose={onClose}
      footer={<Button label="Excuse audit" busy={busy} onPress={submit} className="flex-1" />}
    >
      <Text>
        The {auditName} will count as neither done nor missed. Its record shows who excused it, when and why.
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {USUAL_REASONS.map((reason) => (
          <Pill
            key={reason}
            label={reason}
            selected={reason === chosen}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </View>
      <FormText control={form.control} name="reason" label="Reason" onSubmitEditing={submit} />
      <FormError message={error} />
    </Sheet>
  );
}
