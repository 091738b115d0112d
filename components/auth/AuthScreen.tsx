import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChartColumn, ClipboardCheck, WifiOff } from '@/components/ui/icons';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { colors, heroGradient } from '@/config/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useWidth } from '@/hooks/useWidth';

const FORM_HEIGHT = 570;
const HERO_HEIGHT = { compact: 64, least: 160, most: 270 };
/** The sheet's rounded corners lie over the hero by this much. */
const CORNER = 24;

const PROMISES = [
  { icon: WifiOff, text: 'Walk audits anywhere, with or without signal' },
  { icon: ClipboardCheck, text: 'Every failed check has an owner until it is closed' },
  { icon: ChartColumn, text: 'See what was done, what was missed and what recurs' },
];

function Brand({ compact }: { compact: boolean }): ReactElement {
  return (
    <View className={`items-center justify-center ${compact ? 'flex-row gap-3' : 'gap-2'}`}>
      <Logo size={compact ? 28 : 60} />
      <Text variant={compact ? 'section' : 'title'} tone="inverse">
        Tierwalk
      </Text>
      {!compact && (
        <Text tone="inverse" className="text-center">
          Layered process audits, every shift
        </Text>
      )}
    </View>
  );
}

function Promises(): ReactElement {
  return (
    <View className="max-w-full gap-4 self-center px-3 pt-12">
      {PROMISES.map(({ icon: Glyph, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-xl bg-white/15">
            <Glyph size={20} color={colors.white} />
          </View>
          <Text tone="inverse" className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface AuthScreenProps {
  title: string;
  subtitle?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The hero over a white sheet on a phone, and beside it from a tablet up. It shrinks to leave the form its room. */
export function AuthScreen({ title, subtitle, footer, children }: AuthScreenProps): ReactElement {
  const { isPhone } = useWidth();
  const { height } = useWindowDimensions();
  const { top, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const spare = useKeyboardOpen() ? 0 : height - top - FORM_HEIGHT;
  const compact = isPhone && spare < HERO_HEIGHT.least;
  const heroHeight = compact ? HERO_HEIGHT.compact : Math.min(spare, HERO_HEIGHT.most);
  return (
    <View className="flex-1 bg-brand md:flex-row">
      <View
        className="justify-center px-5 md:flex-1"
        style={{
          paddingTop: top,
          ...(isPhone && { minHeight: top + heroHeight + CORNER, paddingBottom: CORNER }),
        }}
      >
        <LinearGradient colors={heroGradient} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
        <Brand compact={compact} />
        {!isPhone && height > FORM_HEIGHT && <Promises />}
      </View>
      <View
        className="-mt-6 flex-1 overflow-hidden rounded-t-3xl bg-white md:mt-0 md:rounded-t-none md:px-5"
        // The status bar’s white symbols need the blue behind them.
        style={!isPhone && { marginTop: top }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom, paddingRight: right }}
        >
          <View className="w-full max-w-md grow gap-4 self-center px-5 pb-3 pt-7 md:justify-center">
            <View className="gap-1">
              <Text variant="title" heading={1}>
                {title}
              </Text>
              {subtitle ? <Text>{subtitle}</Text> : null}
            </View>
            {children}
            <View className="grow justify-end md:grow-0">{footer}</View>
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
