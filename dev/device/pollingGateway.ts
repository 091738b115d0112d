import type { Notice, Page } from '@tierwalk/domain';
import type { AppServices } from '@/services/appServices';
import type { PushGateway } from '@/services/pushGateway';

const POLL_EVERY = 3000;
export const POLLED_PATH = '/notices?limit=20';

/** Stands in for a push service: it fires each unread notice that was not there the last time it looked. */
export function pollingGateway({ http, tokens }: Pick<AppServices, 'http' | 'tokens'>): PushGateway {
  const latestNotices = async (): Promise<Page<Notice>> =>
    http({ url: POLLED_PATH }, (await tokens.read())?.token);

  return {
    // It asks as the signed-in user, so it needs no address for the device.
    register: async () => undefined,

    onNotice(handler) {
      let known: Set<string> | undefined;
      let timer: ReturnType<typeof setTimeout> | undefined;
      let listening = true;

      async function poll(): Promise<void> {
        const page = await latestNotices().catch(() => null);
        if (!listening) return;
        timer = setTimeout(poll, POLL_EVERY);
        if (!page) return;
        const fresh = page.items.filter(({ id, readAt }) => known && !known.has(id) && !readAt);
        known = new Set(page.items.map(({ id }) => id));
        for (const notice of fresh.reverse()) handler(notice);
      }

      void poll();
      return () => {
        listening = false;
        clearTimeout(timer);
      };
    },
  };
}
