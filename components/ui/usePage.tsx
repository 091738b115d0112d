import { createContext, use, useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, widths } from '@/config/theme';
import { useWidth } from '@/hooks/useWidth';

export interface PageProps {
  /** Pale blue for the floor or pale grey for the desk. By default it follows the width. */
  ground?: 'floor' | 'desk';
  /** Keeps the content to the width of a form. */
  narrow?: boolean;
  /** Pull to refresh. The spinner stays until the promise that it returns has settled. */
  onRefresh?: () => unknown;
}

/** True above the tabs or a pinned footer, which keep clear of the home bar themselves. */
export const AboveBottomBar = createContext(false);

interface PageLayout {
  backgroundColor: string;
  column: { width: '100%'; maxWidth: number; alignSelf: 'center'; paddingLeft: number; paddingRight: number };
  gutter: number;
}

export function usePageLayout({ ground, narrow }: PageProps): PageLayout {
  const { isPhone } = useWidth();
  const { left, right } = useSafeAreaInsets();
  const gutter = isPhone ? 16 : 24;
  const maxWidth = (narrow ? widths.form : widths.content) + 2 * gutter;
  return {
    backgroundColor: colors[ground ?? (isPhone ? 'floor' : 'desk')],
    column: {
      width: '100%',
      maxWidth,
      alignSelf: 'center',
      paddingLeft: gutter + left,
      paddingRight: gutter + right,
    },
    gutter,
  };
}

/** The props that make a ScrollView or a FlatList a page. */
export function usePage({ onRefresh, ...page }: PageProps): ScrollViewProps {
  const { backgroundColor, column, gutter } = usePageLayout(page);
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setRefreshing(false);
    }
  };
  return {
    style: { flex: 1, backgroundColor },
    contentContainerStyle: {
      ...column,
      flexGrow: 1,
      paddingTop: gutter,
      paddingBottom: gutter + (use(AboveBottomBar) ? 0 : bottom),
    },
    keyboardShouldPersistTaps: 'handled',
    ...(Platform.OS === 'web'
      ? // A page with nothing to focus must still scroll by keyboard.
        { tabIndex: 0 }
      : {
          refreshControl: onRefresh && (
            <RefreshControl
              refreshing={refreshing}
              onRefresh={refresh}
              tintColor={colors.brand}
              colors={[colors.brand]}
            />
          ),
        }),
  };
}
