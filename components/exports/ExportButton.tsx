import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Download } from '@/components/ui/icons';
import { useWidth } from '@/hooks/useWidth';

/** For a page's header, where a phone has room only for the icon. */
export function ExportButton({ onPress }: { onPress: () => void }): ReactElement {
  const Control = useWidth().isPhone ? IconButton : Button;
  return <Control variant="secondary" icon={Download} label="Export" onPress={onPress} />;
}
