import { type ReactElement, useState } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ExportButton } from './ExportButton';
import { SheetOffers, type SheetOffersProps } from './SheetOffers';

/** A list's Export button, with the sheet that it opens. */
export function ListExport(offers: SheetOffersProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ExportButton onPress={() => setOpen(true)} />
      <Sheet open={open} title="Export this list" onClose={() => setOpen(false)}>
        <Text>The file has everything that matches the list’s filters.</Text>
        <SheetOffers {...offers} />
      </Sheet>
    </>
  );
}
