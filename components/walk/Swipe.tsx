import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useStableCallback } from '@/hooks/useStableCallback';

const SLACK = 24;
const DISTANCE = 80;

interface SwipeProps {
  onForward: () => void;
  onBackward: () => void;
  children: ReactNode;
}

/** Turns the page on a sideways swipe. A mouse is left to select text. */
export function Swipe({ onForward, onBackward, children }: SwipeProps): ReactElement {
  const turn = useStableCallback((distance: number) => {
    if (distance < -DISTANCE) onForward();
    if (distance > DISTANCE) onBackward();
  });
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SLACK, SLACK])
        .failOffsetY([-SLACK, SLACK])
        .onEnd(({ translationX, pointerType }, completed) => {
          if (completed && pointerType !== PointerType.MOUSE) turn(translationX);
        }),
    [turn],
  );
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y" userSelect="auto" enableContextMenu>
      <View collapsable={false} className="grow">
        {children}
      </View>
    </GestureDetector>
  );
}
