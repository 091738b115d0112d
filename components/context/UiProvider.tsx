import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { DefaultTheme, ThemeProvider, type Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { colors, fonts } from '@/config/theme';
import { ConfirmProvider } from './ConfirmProvider';
import { ToastProvider } from './ToastProvider';

const fontFiles = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
};

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.floor,
    text: colors.heading,
    border: colors.line,
  },
};

/** All that the kit needs around it. Every screen shrinks above the keyboard here, so none has to itself. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [loaded, failure] = useFonts(fontFiles);
  const ready = loaded || failure !== null;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <ThemeProvider value={navigationTheme}>
        <ToastProvider>
          <ConfirmProvider>
            <AboveKeyboard className="flex-1 bg-white">{children}</AboveKeyboard>
          </ConfirmProvider>
        </ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
