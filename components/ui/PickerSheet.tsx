import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';
import { PickerButton } from './PickerFace';
import { Sheet } from './Sheet';

interface PickerSheetProps extends Omit<ComponentProps<typeof PickerButton>, 'onPress'> {
  onOpen?: () => void;
  onDone?: () => void;
  scroll?: boolean;
  children: ReactNode;
}

/** An input that opens its choices in a sheet, above a Done button. */
export function PickerSheet({ onOpen, onDone, scroll, children, ...face }: PickerSheetProps): ReactElement {
  const [open, setOpen] = useState(false);
  const show = (): void => {
    onOpen?.();
    setOpen(true);
  };
  const finish = (): void => {
    setOpen(false);
    onDone?.();
  };
  return (
    <>
      <PickerButton {...face} onPress={show} />
      <Sheet
        open={open}
        title={face.label}
        scroll={scroll}
        onClose={() => setOpen(false)}
        footer={<Button label="Done" className="flex-1" onPress={finish} />}
      >
        {children}
      </Sheet>
    </>
  );
}
