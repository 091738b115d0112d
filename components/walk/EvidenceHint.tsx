import { type ReactElement, type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ArrowDown, Camera } from '@/components/ui/icons';

/** How much of a fail's card must show for its prompt to be read. */
const PROMPT_HEIGHT = 64;
const LOOK_EVERY_MS = 250;

interface EvidenceHintProps {
  failCard: RefObject<View | null>;
  scrollRef: RefObject<ScrollView | null>;
}

/** Stands at the top of the footer, and points to the evidence prompt when a small screen or the keyboard hides it. */
export function EvidenceHint({ failCard, scrollRef }: EvidenceHintProps): ReactElement {
  const footerTop = useRef<View>(null);
  const [isHidden, setIsHidden] = useState(false);
  const look = useCallback(() => {
    footerTop.current?.measureInWindow((_left, fold) =>
      failCard.current?.measureInWindow((_cardLeft, top) => setIsHidden(top + PROMPT_HEIGHT > fold)),
    );
  }, [failCard]);
  useEffect(look, [look]);
  // Scrolling, turning the device or closing the keyboard may each bring the prompt into view.
  useEffect(() => {
    if (!isHidden) return undefined;
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isHidden, look]);

  const reveal = (): void => {
    Keyboard.dismiss();
    scrollRef.current?.scrollToEnd();
  };
  return (
    <View ref={footerTop} collapsable={false} className={isHidden ? '' : 'absolute top-0'}>
      {isHidden && (
        <Button
          variant="secondary"
          icon={Camera}
          iconAfter={ArrowDown}
          label="Evidence and finding"
          onPress={reveal}
        />
      )}
    </View>
  );
}
