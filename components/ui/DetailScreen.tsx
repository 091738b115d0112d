import type { Href } from 'expo-router';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DetailHeader, type DetailHeaderProps } from '@/components/navigation/DetailHeader';
import { ShellContext } from '@/components/navigation/ShellContext';
import { goBack } from '@/hooks/goBack';
import { useWidth } from '@/hooks/useWidth';
import { PinnedFooter } from './PinnedFooter';
import { Screen, type ScreenProps } from './Screen';
import { AboveBottomBar, usePageLayout } from './usePage';

export interface DetailScreenProps extends ScreenProps, Omit<DetailHeaderProps, 'onBack' | 'pageColumn'> {
  /** Where Back leads when there is no history, as after a link in a mail. */
  fallback: Href;
  /** Takes the place of going back. */
  onBack?: () => void;
  /** Pinned under the header and the app's own banners. */
  banner?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child scrolls by itself, as a DataList does. */
  scroll?: boolean;
}

export function DetailScreen({
  fallback,
  onBack = () => goBack(fallback),
  banner,
  footer,
  scroll = true,
  ground,
  narrow,
  onRefresh,
  scrollRef,
  children,
  ...header
}: DetailScreenProps): ReactElement {
  const shell = use(ShellContext);
  const underTopBar = useWidth().isDesk && shell !== null;
  const { backgroundColor, column } = usePageLayout({ ground, narrow });
  return (
    <View className="flex-1" style={{ backgroundColor }}>
      <DetailHeader {...header} onBack={onBack} pageColumn={underTopBar ? column : undefined} />
      {!underTopBar && shell?.banners}
      {banner ? (
        <View className="gap-2 pt-3" style={column}>
          {banner}
        </View>
      ) : null}
      <AboveBottomBar value={Boolean(footer)}>
        {scroll ? (
          <Screen {...{ ground, narrow, onRefresh, scrollRef }}>{children}</Screen>
        ) : (
          <View className="flex-1">{children}</View>
        )}
      </AboveBottomBar>
      {footer ? <PinnedFooter narrow={narrow}>{footer}</PinnedFooter> : null}
    </View>
  );
}
