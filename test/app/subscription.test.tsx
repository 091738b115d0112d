import { addTime, type Billing, DAY, Refusal } from '@tierwalk/domain';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fixedId } from '@/dev/device/fixedSignIn';
import { page } from '../device/replies';
import { NOW } from '../device/testDevice';
import { choose, tap } from './gestures';
import { renderApp } from './harness';

const prices = {
  monthly: { amountMinor: 30_000, currency: 'JPY' },
  yearly: { amountMinor: 300_000, currency: 'JPY' },
};
const TRIAL: Billing = {
  status: 'trial',
  plan: null,
  trialDaysLeft: 30,
  trialEndsAt: addTime(NOW, 30 * DAY),
  paidThrough: null,
  paymentFailedAt: null,
  graceEndsAt: null,
  prices,
  takesCards: true,
};
const checkout = { paymentId: fixedId(80), url: 'https://pay.tierwalk.test/card' };
const replies = {
  'GET /billing': TRIAL,
  'GET /billing/payments': page([]),
  'POST /billing/checkout': checkout,
};

test('an admin pays in the system’s browser, and comes back to a paid plant', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const app = await renderApp('/subscription', { replies });
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
  await choose(/Yearly/);
  await tap('Pay ¥300,000 by card');
  await tap('Open the card page');
  expect(openURL.mock.calls).toEqual([[checkout.url], [checkout.url]]);
  expect(app.callsTo('POST /billing/checkout')).toMatchObject([{ body: { plan: 'yearly' } }]);

  act(() => app.device.setActive(false));
  app.replies['GET /billing'] = {
    ...TRIAL,
    status: 'active',
    plan: 'yearly',
    paidThrough: '2027-12-03T13:30:00.000Z',
  };
  app.replies['GET /billing/payments'] = page([
    { ...prices.yearly, id: checkout.paymentId, plan: 'yearly', method: 'card', status: 'paid', at: NOW },
  ]);
  act(() => app.device.setActive(true));
  expect(await screen.findByText('Paid through 3 Dec 2027')).toBeOnTheScreen();
  expect(screen.getByText('Payment received. Thank you.')).toBeOnTheScreen();
});

test('a gateway that is down is said to be', async () => {
  const down = () => {
    throw new Refusal('gateway_down');
  };
  await renderApp('/subscription', { replies: { ...replies, 'POST /billing/checkout': down } });
  await tap('Pay ¥30,000 by card');
  expect(screen.getByText(/nothing was charged/)).toBeOnTheScreen();
});

test('with no gateway, the screen says that card payment is not set up', async () => {
  await renderApp('/subscription', {
    replies: { ...replies, 'GET /billing': { ...TRIAL, takesCards: false } },
  });
  expect(screen.getByText('Card payment is not set up')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});

test.each([
  ['admin', 'trial', 8, undefined],
  ['admin', 'trial', 7, 'Your trial ends in 7 days. Subscribe now.'],
  ['auditor', 'trial', 1, undefined],
  [
    'auditor',
    'past_due',
    3,
    expect.stringMatching(/^Payment is past due: read-only in 3 days. Ask .+ to subscribe/),
  ],
  ['auditor', 'trial', -1, expect.stringMatching(/^Read-only: the trial has ended. Ask .+ to subscribe/)],
] as const)(
  'the banner for an %s in a %s plant with %i days left',
  async (role, subscriptionStatus, days, words) => {
    await renderApp('/', {
      user: { role },
      plant: { subscriptionStatus, accessEndsAt: addTime(NOW, days * DAY) },
    });
    expect(screen.queryByText(/subscribe/i)?.props.children).toEqual(words);
  },
);
