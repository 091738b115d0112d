import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { usePage, type PageProps } from './usePage';

export interface ScreenProps extends PageProps {
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling page, with even gaps between its children. */
export function Screen({ scrollRef, children, ...page }: ScreenProps): ReactElement {
  return (
    <ScrollView ref={scrollRef} {...usePage(page)}>
      <View className="grow gap-3 md:gap-4">{children}</View>
    </ScrollView>
  );
}
