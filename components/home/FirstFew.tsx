import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChevronDown } from '@/components/ui/icons';

const AT_FIRST = 5;
const AT_A_TIME = 40;

/** Keeps a long list from pushing the rest of Home out of reach. */
export function FirstFew({ children }: { children: ReactElement[] }): ReactElement {
  const [shown, setShown] = useState(AT_FIRST);
  const more = Math.min(children.length - shown, AT_A_TIME);
  return (
    <>
      {children.slice(0, shown)}
      {more > 0 && (
        <Button
          variant="secondary"
          label={`Show ${more} more`}
          iconAfter={ChevronDown}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </>
  );
}
