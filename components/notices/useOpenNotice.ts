import { type Notice, noticePath } from '@tierwalk/domain';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useReadNoticeMutation } from '@/store/api/notices';

export type OpenNotice = (notice: Notice, path?: string) => void;

/** It does not wait for the server: offline, the screen still opens and the notice stays unread. */
export function useOpenNotice(): OpenNotice {
  const [markRead] = useReadNoticeMutation();
  return useCallback(
    (notice, path = noticePath(notice)) => {
      if (!notice.readAt) void markRead(notice.id);
      router.navigate(path);
    },
    [markRead],
  );
}
