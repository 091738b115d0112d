import {
  ENOUGH,
  type FailRate,
  formatFailRate,
  groupBy,
  type Layer,
  LAYERS,
  NO_FIGURE,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ShortList } from './ShortList';

function Rate({ layer, rate }: { layer: Layer; rate: FailRate | undefined }): ReactElement {
  return (
    <View accessible className="flex-1">
      <Text tone="secondary">
        {layer}{' '}
        <Text weight="semibold" tone="heading">
          {rate ? formatFailRate(rate) : NO_FIGURE}
        </Text>
      </Text>
      <Text variant="meta">{rate ? `${rate.fails} of ${rate.checks}` : 'Too few'}</Text>
    </View>
  );
}

export function FailRatesCard({ rates }: { rates: FailRate[] }): ReactElement {
  const areas = [...groupBy(rates, ({ areaId }) => areaId).values()];
  return (
    <Card title="Fail rate by layer">
      <Text>Failed checks in completed audits. A rate needs at least {ENOUGH.checks} checks.</Text>
      <ShortList items={areas} first={6} empty="No area has that many yet.">
        {(ofArea) => (
          <View
            key={ofArea[0].areaId}
            className="gap-1 border-t border-divider py-2.5 md:flex-row md:items-center"
          >
            <Text variant="strong" className="md:w-1/3">
              {ofArea[0].areaName}
            </Text>
            <View className="flex-row gap-2 md:flex-1">
              {LAYERS.map((layer) => (
                <Rate key={layer} layer={layer} rate={ofArea.find((rate) => rate.layer === layer)} />
              ))}
            </View>
          </View>
        )}
      </ShortList>
    </Card>
  );
}
