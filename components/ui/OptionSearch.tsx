import { useState, type ReactElement } from 'react';
import { FlatList, Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { matchOptions, type Option } from './options';
import { SearchField } from './SearchField';
import { Text } from './Text';

interface OptionSearchProps<Value extends string> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
  /** Stands between the search and the options that it found. */
  renderLead?: (found: Option<Value>[]) => ReactElement;
}

// In a browser, a list in a sheet that another list opened takes itself for a part of that list, and
// would neither scroll nor draw its later rows.
const standAlone = Platform.OS === 'web' && {
  renderScrollComponent: (props: ScrollViewProps) => <ScrollView {...props} />,
  initialNumToRender: Number.MAX_SAFE_INTEGER,
};

/** The body of a sheet with a long list of options. */
export function OptionSearch<Value extends string>({
  options,
  renderOption,
  renderLead,
}: OptionSearchProps<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const found = matchOptions(options, search);
  return (
    <>
      <SearchField label="Search" value={search} onChange={setSearch} pauseMs={0} />
      {found.length > 0 && renderLead?.(found)}
      <FlatList
        data={found}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={20}
        {...standAlone}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text className="py-6 text-center">Nothing matches. Try fewer letters.</Text>}
      />
    </>
  );
}
