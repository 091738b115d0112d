import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Column<Item> {
  title: string;
  /** Its share of the free width; 1 unless a `width` is set. */
  flex?: number;
  width?: number;
  align?: 'right';
  /** A string or a number is set as text, bold in the first column. */
  render: (item: Item) => ReactNode;
}

function cellStyle<Item>({ flex = 1, width, align }: Column<Item>): ViewStyle {
  return { ...(width ? { width } : { flex }), ...(align && { alignItems: 'flex-end' }) };
}

export function TableHead<Item>({
  columns,
  indent,
}: {
  columns: readonly Column<Item>[];
  indent?: boolean;
}): ReactElement {
  return (
    <View
      className={`flex-row gap-4 rounded-t-2xl border border-line bg-floor py-3 pr-4 ${indent ? 'pl-16' : 'pl-4'}`}
    >
      {columns.map((column) => (
        <View key={column.title} style={cellStyle(column)}>
          <Text variant="overline" tone="deep">
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps<Item> {
  item: Item;
  columns: readonly Column<Item>[];
  last: boolean;
  /** A 48 px control, such as a checkbox, that stands outside the row's own button. */
  leading?: ReactNode;
  onPress?: (item: Item) => void;
}

export function TableRow<Item>({ item, columns, last, leading, onPress }: TableRowProps<Item>): ReactElement {
  const Cells = onPress ? Touchable : View;
  return (
    <View
      className={`flex-row items-center overflow-hidden border-x border-b border-line bg-white ${last ? 'rounded-b-2xl' : ''}`}
    >
      {leading}
      <Cells
        {...(onPress && { onPress: () => onPress(item) })}
        className={`min-h-14 flex-1 flex-row items-center gap-4 px-4 py-2.5 ${onPress ? 'hover:bg-inset' : ''}`}
      >
        {columns.map((column, index) => {
          const content = column.render(item);
          const isText = typeof content === 'string' || typeof content === 'number';
          return (
            <View key={column.title} style={cellStyle(column)}>
              {isText ? <Text variant={index === 0 ? 'strong' : 'body'}>{content}</Text> : content}
            </View>
          );
        })}
      </Cells>
    </View>
  );
}
