import { Refusal, type Session } from '@tierwalk/domain';
import type { Fetch } from '@/services/http';
import { sendingAsked } from '@/store/deviceSlice';
import { selectHasSendable } from '@/store/outbox/selectors';
import { signIn, signOut } from '@/store/session/thunks';
import { startHeadless } from '@/test/device/headlessApp';
import { response } from '@/test/device/replies';
import { testDevice } from '@/test/device/testDevice';

const lost = () => Promise.reject(new TypeError('Network request failed'));
const never = () => new Promise<never>(() => undefined);
const refused = async ({ status, body }: Refusal) => response(status, JSON.stringify(body));

/** Reads the reply whole, so that nothing is left on the wire once it resolves. */
const deliver: Fetch = async (url, init) => {
  const reply = await fetch(url, init);
  return response(reply.status, await reply.text(), Object.fromEntries(reply.headers));
};

/** What can happen to one `POST /sync`. */
export const FAULTS = {
  none: deliver,
  droppedRequest: lost,
  droppedReply: (url, init) => deliver(url, init).then(lost),
  duplicate: (url, init) =>
    Promise.all([deliver(url, init), deliver(url, init)]).then(([, second]) => second),
  serverError: () => refused(new Refusal('server_error')),
  badGatewayAfterCommit: (url, init) => deliver(url, init).then(() => response(502, '<h1>Bad Gateway</h1>')),
  loginPage: async () => response(200, '<h1>Guest Wi-Fi</h1>'),
  expiredSession: (url, init) =>
    deliver(url, { ...init, headers: { ...init.headers, Authorization: 'Bearer expired' } }),
} satisfies Record<string, Fetch>;

export type Fault = keyof typeof FAULTS;

/** A shared tablet whose own clock is wrong, running the real store over a network that meets `faults` in turn. */
export async function startTablet(
  server: { url: string; now: string },
  faults: Fault[],
  clockErrorMs: number,
) {
  const device = testDevice();
  device.time = { wall: () => Date.parse(server.now) + clockErrorMs, steady: () => Date.parse(server.now) };
  const onTheWire = new Set<Promise<unknown>>();
  const met: Fault[] = [];

  /** An app that was ended hears no more replies and writes no more, though what it sent still arrives. */
  async function launch() {
    let alive = true;
    const whileAlive =
      (call: (...args: any[]) => Promise<any>) =>
      (...args: any[]) =>
        alive ? call(...args) : never();
    const network: Fetch = async (url, init) => {
      if (!alive) return lost();
      const fault = (url.endsWith('/sync') && faults.shift()) || 'none';
      met.push(fault);
      const reply = FAULTS[fault](url, init);
      const arrival = Promise.allSettled([reply]).then(() => onTheWire.delete(arrival));
      onTheWire.add(arrival);
      await arrival;
      return alive ? reply : lost();
    };
    const { setItem, multiRemove } = device.storage;
    const storage = { ...device.storage, setItem: whileAlive(setItem), multiRemove: whileAlive(multiRemove) };
    const app = await startHeadless({ ...device.services(server.url, network), storage });
    const end = () => {
      alive = false;
      app.stop();
    };
    return { ...app, end };
  }

  const tablet = {
    device,
    met,
    app: await launch(),
    async restart() {
      tablet.app.end();
      tablet.app = await launch();
    },
    async signInAs(session: Session) {
      await tablet.app.dispatch(signOut());
      await tablet.app.dispatch(signIn(session));
    },
    /** Waits until nothing is on the wire. */
    async settle() {
      do {
        await Promise.all(onTheWire);
        await new Promise(setImmediate);
      } while (onTheWire.size > 0);
    },
    /** Waits until the outbox has sent all that it can. */
    async drain() {
      await tablet.settle();
      tablet.app.dispatch(sendingAsked());
      await tablet.app.until((state) => !selectHasSendable(state));
      await tablet.settle();
    },
  };
  return tablet;
}
