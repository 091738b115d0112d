import type { Notice } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { formatInstant } from '@/components/ui/dates';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { usePlantTime } from '@/hooks/usePlantTime';
import { noticeLooks } from './noticeLooks';
import type { OpenNotice } from './useOpenNotice';

function Summary({ notice }: { notice: Notice }): ReactElement {
  const time = usePlantTime();
  const { icon, tone } = noticeLooks[notice.kind];
  const unread = !notice.readAt;
  const sent = time.wallTimeOf(notice.at);
  const lines = notice.body.split('\n');
  const facts = lines.length > 1 ? lines.pop() : undefined;
  return (
    <View className="flex-row gap-3">
      <IconTile icon={icon} tone={unread ? tone : 'neutral'} />
      <View className="flex-1 gap-1">
        <Text tone="heading" weight={unread ? 'bold' : 'medium'}>
          {notice.title}
        </Text>
        {!notice.parts && <Text>{lines.join('\n')}</Text>}
        {facts ? <Text variant="meta">{facts}</Text> : null}
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="meta" className="grow">
            {sent.date === time.today ? `Today ${sent.time}` : formatInstant(notice.at, time)}
          </Text>
          {unread && (
            <>
              <View className="h-2 w-2 rounded-full bg-brand" />
              <Text variant="meta" tone="brand" weight="semibold">
                Unread
              </Text>
            </>
          )}
        </View>
      </View>
    </View>
  );
}

export function NoticeCard({ notice, onOpen }: { notice: Notice; onOpen: OpenNotice }): ReactElement {
  return (
    <Card onPress={notice.parts ? undefined : () => onOpen(notice)}>
      <Summary notice={notice} />
      {notice.parts && (
        <View className="-mb-2">
          {notice.parts.map(({ title, text, path }) => (
            <ListRow key={path} title={title} meta={text} onPress={() => onOpen(notice, path)} />
          ))}
        </View>
      )}
    </Card>
  );
}
