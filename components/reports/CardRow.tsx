import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Give it to each card of a `CardRow`. */
export const IN_CARD_ROW = 'md:shrink md:grow md:basis-[340px]';

/** Cards under one another on a phone, and as many abreast as fit from a tablet up. */
export function CardRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3 md:flex-row md:flex-wrap md:gap-4">{children}</View>;
}
