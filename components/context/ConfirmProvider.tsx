import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { SheetPanel } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ConfirmContext, type Confirm, type Confirmation } from '@/hooks/useConfirm';

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onAnswer,
}: Confirmation & { onAnswer: (agreed: boolean) => void }): ReactElement {
  const cancel = (): void => onAnswer(false);
  const panel = (
    <SheetPanel
      title={title}
      onClose={cancel}
      footer={
        <>
          <Button variant="secondary" label={cancelLabel} className="flex-1" onPress={cancel} />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            className="flex-1"
            onPress={() => onAnswer(true)}
          />
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
    </SheetPanel>
  );
  // iOS presents no second modal beside an open sheet, and a sheet may be what is asking.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{panel}</FullWindowOverlay>;
  return (
    <Overlay open label={title} onClose={cancel}>
      {panel}
    </Overlay>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [asked, setAsked] = useState<Confirmation>();
  const settle = useRef<(agreed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm>((confirmation) => {
    Keyboard.dismiss();
    settle.current?.(false);
    setAsked(confirmation);
    return new Promise((resolve) => {
      settle.current = resolve;
    });
  }, []);
  const answer = (agreed: boolean): void => {
    setAsked(undefined);
    settle.current?.(agreed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <ConfirmDialog {...asked} onAnswer={answer} />}
    </ConfirmContext>
  );
}
