import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { failureOf } from '@/components/ui/failure';
import { FormError } from '@/components/ui/FormError';
import { Download, type Icon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useDownload } from '@/hooks/useDownload';
import { useToast } from '@/hooks/useToast';
import type { DownloadRequest } from '@/services/downloads';

interface ExportOfferProps {
  icon: Icon;
  title: string;
  description: string;
  /** A button for each. */
  files: { label: string; request: DownloadRequest }[];
  variant?: ButtonVariant;
}

/** Something to export, with its progress and, if it fails, the reason. */
export function ExportOffer({
  icon,
  title,
  description,
  files,
  variant = 'secondary',
}: ExportOfferProps): ReactElement {
  const toast = useToast();
  const view = useRef<View>(null);
  // A refusal stays until the filters change, since it says how to change them.
  const asked = JSON.stringify(files);
  const [failure, setFailure] = useState<{ asked: string; message: string }>();
  const { start, active } = useDownload((error) => {
    if (view.current) setFailure({ asked, message: failureOf(error).message });
    else toast.error(error);
  });
  return (
    <View ref={view} className="gap-2">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="shrink grow-[99] basis-72 flex-row gap-3">
          <IconTile icon={icon} />
          <View className="flex-1">
            <Text variant="strong">{title}</Text>
            <Text variant="meta">{description}</Text>
          </View>
        </View>
        <View className="shrink grow basis-56 flex-row gap-2">
          {files.map(({ label, request }) => (
            <Button
              key={label}
              className="flex-1"
              variant={variant}
              icon={Download}
              label={label}
              aria-label={`${title}: ${label}`}
              busy={active?.url === request.url}
              disabled={active !== null && active.url !== request.url}
              onPress={() => {
                setFailure(undefined);
                void start(request);
              }}
            />
          ))}
        </View>
      </View>
      {active && (
        <Text role="status" variant="meta" tone="brand" weight="medium" className="text-right">
          {active.status}
        </Text>
      )}
      {failure?.asked === asked && <FormError message={failure.message} />}
    </View>
  );
}
