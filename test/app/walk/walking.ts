import { HOUR, isInside, type Plant, type WalkableAudit } from '@tierwalk/domain';
import { FIXED_USER, fixedId } from '@/dev/device/fixedSignIn';
import type { AppServices } from '@/services/appServices';
import { fakeServer } from '../../device/fakeServer';
import type { Replies } from '../../device/replies';
import { anAudit } from '../../device/samples';
import { choose, tap } from '../gestures';
import { pass, renderApp } from '../harness';

export const SETTER = { ...FIXED_USER, id: fixedId(3), displayName: 'Sam Setter' };

interface Setting {
  plant?: Partial<Plant>;
  services?: Partial<AppServices>;
  replies?: Replies;
}

/** Opens the app on the walk of a new audit. */
export async function openWalk(
  changes: Partial<WalkableAudit> = {},
  { plant, services, replies }: Setting = {},
) {
  const audit = anAudit(changes);
  const server = fakeServer({ audits: [audit], people: [FIXED_USER, SETTER], plant });
  const setting = { plant, services, replies: { ...server.replies, ...replies } };
  const walk = {
    audit,
    server,
    app: await renderApp(`/walk/${audit.id}`, setting),
    async restart(path = `/walk/${audit.id}`) {
      // An app that the system ends does not tidy up, so whatever unmounting writes is undone.
      const { disk } = walk.app.device;
      const asItWas = [...disk];
      walk.app.close();
      await pass();
      disk.clear();
      for (const [key, value] of asItWas) disk.set(key, value);
      walk.app = await renderApp(path, { ...setting, device: walk.app.device });
    },
  };
  return walk;
}

export type Walk = Awaited<ReturnType<typeof openWalk>>;

export const stampedInTime = ({ server, audit }: Walk) =>
  server.answers().flatMap(({ value, answeredAt }) => (isInside(audit, answeredAt) ? value : []));

export async function endWindow({ app, audit }: Walk) {
  app.device.time.wall = () => Date.parse(audit.windowEnd) + HOUR;
  await pass(1100);
}

export async function answer(name: string) {
  await choose(name);
  await tap('Next');
}
