import type { Result } from '@tierwalk/domain';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ListChecks } from '@/components/ui/icons';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { resultLooks } from '@/components/ui/resultLooks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, tones } from '@/config/theme';
import { useStableCallback } from '@/hooks/useStableCallback';

const SQUARE = 48;

interface SquareProps {
  place: number;
  result: Result | undefined;
  isCurrent: boolean;
  onOpen: (place: number) => void;
}

const Square = memo(function Square({ place, result, isCurrent, onOpen }: SquareProps): ReactElement {
  const look = result && resultLooks[result];
  const tone = look?.tone ?? 'neutral';
  const { fill, line } = isCurrent ? { fill: colors.brand, line: colors.brand } : tones[tone];
  return (
    <Touchable
      aria-label={`Question ${place + 1}, ${look?.word ?? 'not answered'}${isCurrent ? ', current' : ''}`}
      onPress={() => onOpen(place)}
      className="h-12 w-12 rounded-xl p-[3px]"
    >
      <View
        className="flex-1 items-center justify-center rounded-[10px] border"
        style={{ backgroundColor: fill, borderColor: line }}
      >
        <Text variant="strong" tone={isCurrent ? 'inverse' : tone} maxFontSizeMultiplier={1.4}>
          {place + 1}
        </Text>
      </View>
      {look && (
        <View className="absolute right-0 top-0 rounded-full bg-white">
          <look.icon size={14} color={tones[tone].ink} />
        </View>
      )}
    </Touchable>
  );
});

interface QuestionStripProps extends Pick<SquareProps, 'place' | 'onOpen'> {
  results: (Result | undefined)[];
}

/** The progress bar, and a numbered square for each question. */
export function QuestionStrip({ results, place, onOpen }: QuestionStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (width) scrollRef.current?.scrollTo({ x: Math.max(0, (place + 0.5) * SQUARE - width / 2) });
  }, [place, width]);

  // With one lasting handler, a step renders two squares and not fifty.
  const open = useStableCallback(onOpen);

  return (
    <View className="-mb-1 gap-2">
      <ProgressBar label="Question" value={place + 1} max={results.length} />
      <View className="flex-row gap-2">
        <ScrollView
          horizontal
          ref={scrollRef}
          className="-mx-[3px] flex-1"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {results.map((result, index) => (
            <Square key={index} place={index} result={result} isCurrent={index === place} onOpen={open} />
          ))}
        </ScrollView>
        {results.every(Boolean) && (
          <IconButton
            variant="secondary"
            icon={ListChecks}
            label="Summary"
            onPress={() => open(results.length)}
          />
        )}
      </View>
    </View>
  );
}
