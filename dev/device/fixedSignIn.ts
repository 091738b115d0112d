import { LAYERS, type Plant, type Session, type User, WEEKDAYS } from '@tierwalk/domain';

/** A valid id that is the same on every run. */
export const fixedId = (number: number): string =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const plantId = fixedId(1);

export const FIXED_USER: User = {
  id: fixedId(2),
  authUid: fixedId(2),
  plantId,
  displayName: 'Dana Reyes',
  email: 'dana@riverside.test',
  role: 'admin',
  layers: [...LAYERS],
  active: true,
  notifications: true,
  deletionRequestedAt: null,
  erasedAt: null,
};

export const FIXED_PLANT: Plant = {
  id: plantId,
  name: 'Riverside plant',
  timeZone: 'America/Detroit',
  utcOffsets: [{ from: '2026-11-01T06:00:00.000Z', minutes: -300 }],
  subscriptionStatus: 'trial',
  trialEndsAt: '2026-12-03T13:30:00.000Z',
  accessEndsAt: '2026-12-03T13:30:00.000Z',
  plan: null,
  photoSetting: true,
  auditorsMayExcuse: false,
  shifts: [
    { name: 'Day', start: '06:00', end: '14:00' },
    { name: 'Swing', start: '14:00', end: '22:00' },
    { name: 'Night', start: '22:00', end: '06:00' },
  ].map((shift, place) => ({ ...shift, id: fixedId(10 + place), plantId, weekdays: WEEKDAYS, active: true })),
  areas: ['Press 1', 'Weld cell'].map((name, place) => ({
    id: fixedId(20 + place),
    plantId,
    name,
    ownerUserId: FIXED_USER.id,
    active: true,
  })),
};

/** The stand-in for sign-in: a fixed user and plant, from memory. */
export function fixedSignIn(user: Partial<User> = {}, plant: Partial<Plant> | null = {}): Session {
  const signedIn = { ...FIXED_USER, ...(plant ? {} : { plantId: null }), ...user };
  return { token: `token-of-${signedIn.id}`, user: signedIn, plant: plant && { ...FIXED_PLANT, ...plant } };
}
