import { act } from '@testing-library/react-native';
import type { WalkableAudit } from '@tierwalk/domain';
import { queueAnswer, queueCompletion } from '@/store/outbox/queue';
import { fakeServer } from '../device/fakeServer';
import { anAudit } from '../device/samples';
import { renderApp, settle } from './harness';

type World = Partial<Parameters<typeof fakeServer>[0]>;
type Setting = Parameters<typeof renderApp>[1];

/** Opens Home against the fake server, with the steps that stories about the outbox share. */
export async function openHome({ audits = [anAudit()], ...world }: World = {}, setting: Setting = {}) {
  const server = fakeServer({ audits, ...world });
  const start = (more: Setting = {}) => renderApp('/', { replies: server.replies, ...setting, ...more });
  const story = {
    server,
    audit: audits[0]!,
    app: await start(),
    setOnline: (online: boolean) => story.app.setOnline(online),
    /** Answers an audit's first questions, as Next does. */
    async answer(values: string[], { id, questions }: WalkableAudit = audits[0]!) {
      for (const [place, value] of values.entries())
        await act(() =>
          story.app.store.dispatch(queueAnswer({ auditId: id, questionId: questions[place]!.id, value })),
        );
      await settle();
    },
    async submit({ id }: WalkableAudit = audits[0]!) {
      await act(() => story.app.store.dispatch(queueCompletion(id)));
      await settle();
    },
    async restart() {
      story.app.close();
      // The keychain keeps whatever the app left in it.
      story.app = await start({ device: story.app.device, signedOut: true });
    },
  };
  return story;
}
