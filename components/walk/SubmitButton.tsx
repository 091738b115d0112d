import { type ReactElement, useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Send } from '@/components/ui/icons';

const DOUBLE_TAP_MS = 400;

/** It appears where Next was and cannot be undone, so it lets a double tap pass first. */
export function SubmitButton({
  disabled,
  onPress,
}: {
  disabled: boolean;
  onPress: () => void;
}): ReactElement {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button label="Submit" icon={Send} disabled={disabled || isNew} className="flex-1" onPress={onPress} />
  );
}
