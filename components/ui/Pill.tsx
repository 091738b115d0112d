import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/config/theme';
import type { Icon } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children' | 'className'> {
  label: string;
  icon?: Icon;
  iconAfter?: Icon;
  selected?: boolean;
}

/** Drawn 40 high, inside a target of 48. */
export function Pill({ label, icon: Before, iconAfter: After, selected, ...props }: PillProps): ReactElement {
  const ink = selected ? colors.white : colors.heading;
  return (
    <Touchable
      className={`max-w-full justify-center rounded-3xl py-1 ${props.disabled ? 'opacity-50' : ''}`}
      {...props}
    >
      <View
        className={`min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-1 ${selected ? 'border-brand bg-brand' : 'border-line bg-white'}`}
      >
        {Before && <Before size={16} color={ink} />}
        <Text weight="medium" tone={selected ? 'inverse' : 'heading'} className="shrink">
          {label}
        </Text>
        {After && <After size={16} color={ink} />}
      </View>
    </Touchable>
  );
}
