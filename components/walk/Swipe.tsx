import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

const SLACK = 24;
const DISTANCE = 80;

interface SwipeProps {
  onForward: () => void;
  onBackward: () => void;
  children: ReactNode;
}

/** Turns the page on a sideways swipe. A mouse is left to select text. */
export function Swipe({ onForward, onBackward, children }: SwipeProps): ReactElement {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onEnd(({ translationX, pointerType }, completed) => {
      if (!completed || pointerType === PointerType.MOUSE) return;
      if (translationX < -DISTANCE) onForward();
      if (translationX > DISTANCE) onBackward();
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y" userSelect="auto" enableContextMenu>
      <View collapsable={false} className="grow">
        {children}
      </View>
    </GestureDetector>
  );
}
