import type { QuestionFilters } from '@tierwalk/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { X } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useToast } from '@/hooks/useToast';
import { useLazyMatchingQuestionsQuery } from '@/store/api/questions';
import { BulkChangeSheet } from './BulkChangeSheet';

interface SelectionBarProps {
  selected: string[];
  onChange: (ids: string[]) => void;
  filters: QuestionFilters;
  /** How many match the filters, loaded or not. */
  total: number | undefined;
}

export function SelectionBar({ selected, onChange, filters, total = 0 }: SelectionBarProps): ReactElement {
  const bottom = useBottomInset();
  const toast = useToast();
  const [loadMatching, matching] = useLazyMatchingQuestionsQuery({
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const [changing, setChanging] = useState(false);

  const selectAll = (): Promise<void> =>
    loadMatching(filters)
      .unwrap()
      .then((questions) => onChange(questions.map(({ id }) => id)), toast.error);

  return (
    <View className="border-t border-line bg-white" style={{ paddingBottom: bottom }}>
      <View className="flex-row items-center py-2.5 pl-1 pr-4 md:gap-2 md:px-6">
        <IconButton icon={X} label="Clear selection" onPress={() => onChange([])} />
        <Text variant="strong" role="status" className="flex-1">
          {selected.length} selected
        </Text>
        {total > selected.length && (
          <Button
            variant="ghost"
            label={`All ${total}`}
            aria-label={`Select all ${total}`}
            busy={matching.isFetching}
            onPress={selectAll}
          />
        )}
        <Button label="Change" onPress={() => setChanging(true)} />
      </View>
      {changing && (
        <BulkChangeSheet ids={selected} onClose={() => setChanging(false)} onChanged={() => onChange([])} />
      )}
    </View>
  );
}
