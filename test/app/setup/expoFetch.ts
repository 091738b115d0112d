// Expo's fetch extends a native class at import, and jest-expo has no stand-in for it.
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
