import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastOutlet } from '@/components/context/ToastProvider';
import { shadows } from '@/config/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useWidth } from '@/hooks/useWidth';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './IconButton';
import { X } from './icons';
import { Overlay, Scrim } from './Overlay';
import { Text } from './Text';

interface PanelProps {
  title: string;
  onClose: () => void;
  /** Buttons, in a row under the content; give each `className="flex-1"`. */
  footer?: ReactNode;
  /** Pass false for content that scrolls by itself. The sheet then keeps one tall height. */
  scroll?: boolean;
  children?: ReactNode;
}

export function SheetPanel({ title, onClose, footer, scroll = true, children }: PanelProps): ReactElement {
  const { isPhone } = useWidth();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <AboveKeyboard className="flex-1" accessibilityViewIsModal onAccessibilityEscape={onClose}>
      <Scrim onPress={onClose} />
      <View
        pointerEvents="box-none"
        className={`flex-1 items-center ${isPhone ? 'justify-end' : 'justify-center pb-6'}`}
        style={{ paddingTop: top + 24 }}
      >
        <View
          className={`w-full shrink bg-white ${isPhone ? 'rounded-t-3xl' : 'max-w-dialog rounded-3xl'} ${scroll ? '' : 'h-[640px]'}`}
          style={{ ...shadows.raised, paddingBottom: 16 + (isPhone ? bottom : 4) }}
        >
          <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-2">
            <Text variant="section" heading={2} className="flex-1 py-2">
              {title}
            </Text>
            <IconButton icon={X} label="Dismiss" onPress={onClose} className="self-start" />
          </View>
          {scroll ? (
            <ScrollView
              className="grow-0"
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-5"
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1 gap-2 px-5">{children}</View>
          )}
          {footer ? <View className="flex-row gap-2 px-5 pt-4">{footer}</View> : null}
        </View>
      </View>
      <ToastOutlet />
    </AboveKeyboard>
  );
}

/** A bottom sheet on a phone, and a dialog from a tablet up. */
export function Sheet({ open, ...panel }: PanelProps & { open: boolean }): ReactElement {
  return (
    <Overlay open={open} label={panel.title} onClose={panel.onClose}>
      <SheetPanel {...panel} />
    </Overlay>
  );
}
