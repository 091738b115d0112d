import { act, screen } from '@testing-library/react-native';
import { HOUR, MINUTE, Refusal } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { Call } from '../../device/replies';
import { someQuestions } from '../../device/samples';
import { choose, tap, tapInDialog } from '../gestures';
import { pass, settle } from '../harness';
import { answer, endWindow, openWalk, stampedInTime } from './walking';

const storePhoto = ({ body }: Call) => ({ id: body.get('id'), blobKey: 'stored' });
const openWithPhotoStore = () => openWalk({}, { replies: { 'POST /photos': storePhoto } });
const ONE_FAIL_WITH_PHOTO = [{ value: 'no', photoIds: [expect.any(String)] }];

test('a fail that was on screen when the app ended is queued once the app opens elsewhere', async () => {
  const walk = await openWalk();
  await walk.app.setOnline(false);
  await choose('No');
  await walk.restart();
  expect(screen.getByText('Offline')).toBeVisible();

  await walk.restart('/settings');
  await tap('Sign out');
  expect(screen.getByText(/Not sent yet: 1 answer/)).toBeVisible();
  await tap('Stay signed in');
  await walk.app.setOnline(true);
  expect(walk.server.findings()).toHaveLength(1);
});

describe('a fail goes once, with its photo,', () => {
  test('when the window ends while the camera is open', async () => {
    const walk = await openWithPhotoStore();
    let shoot = (_uris: string[]) => {};
    walk.app.device.photos.photoPicker.take = () => new Promise((resolve) => (shoot = resolve));
    await choose('No');
    await tap('Take photo');
    await endWindow(walk);
    shoot(['file:///camera.jpg']);
    await settle();

    expect(walk.server.answers()).toMatchObject(ONE_FAIL_WITH_PHOTO);
    expect(stampedInTime(walk)).toEqual(['no']);
  });

  test('when Android has also ended the app meanwhile', async () => {
    const walk = await openWithPhotoStore();
    const { photos, time } = walk.app.device;
    photos.photoPicker.take = () => new Promise(() => undefined);
    await choose('No');
    await tap('Take photo');
    photos.photoPicker.recover = async () => ['file:///camera.jpg'];
    time.wall = () => Date.parse(walk.audit.windowEnd) + HOUR;
    await walk.restart('/');

    expect(walk.server.answers()).toMatchObject(ONE_FAIL_WITH_PHOTO);
    expect(stampedInTime(walk)).toEqual(['no']);
  });

  test('when the system’s Back leaves the walk while the photo is being resized', async () => {
    const walk = await openWithPhotoStore();
    walk.app.device.photos.photoPicker.shrink = (uri) =>
      new Promise((resolve) => setTimeout(resolve, 1000, uri));
    await choose('No');
    await tap('Take photo');
    act(() => router.replace('/'));
    await pass(2000);
    await settle();

    expect(walk.server.answers()).toMatchObject(ONE_FAIL_WITH_PHOTO);
  });
});

test.each([
  ['never gets through', () => new TypeError('Network request failed'), 'Retrying — 1 photo waiting'],
  ['the server always fails on', () => new Refusal('server_error'), '1 item could not be sent'],
])('a photo that %s holds up no other, and the banner tells of it', async (_, failure, banner) => {
  const { app } = await openWalk();
  app.replies['POST /photos'] = () => Promise.reject(failure());
  await choose('No');
  await tap('Take photo');
  await tap('Take photo');
  await pass(MINUTE);

  const stuck = app.callsTo('POST /photos')[0]!.body.get('id');
  app.replies['POST /photos'] = (call: Call) =>
    call.body.get('id') === stuck ? Promise.reject(failure()) : storePhoto(call);
  await pass(2 * MINUTE);

  expect(screen.getByText('Uploaded')).toBeVisible();
  expect(screen.getByText(banner)).toBeVisible();
});

test('a photo that could not be read at the start is reported, and sent once it can be', async () => {
  const walk = await openWithPhotoStore();
  await walk.app.setOnline(false);
  await choose('No');
  await tap('Take photo');
  await tap('Next');
  const { storage, disk } = walk.app.device;
  const reading = jest
    .spyOn(storage, 'getItem')
    .mockImplementation(async (key) =>
      key.includes('|photos|') ? Promise.reject(new Error('Busy')) : (disk.get(key) ?? null),
    );
  await walk.restart('/');
  await walk.app.setOnline(true);
  await tap('Some saved work could not be read');

  reading.mockRestore();
  await tap('Read again');
  expect(walk.app.callsTo('POST /photos')).toHaveLength(1);
  expect(screen.getByText('Everything is sent')).toBeVisible();
});

test('a photo that a full disk cannot list leaves no file behind', async () => {
  const { app } = await openWalk();
  const { photoFiles } = app.device.photos;
  const keep = jest.spyOn(photoFiles, 'keep');
  await choose('No');
  jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
  await tap('Take photo');

  expect(screen.getByText(/This is not saved/)).toBeVisible();
  expect(await photoFiles.uriOf(keep.mock.calls[0]![0])).toBeNull();
});

test('a submitted audit whose refused answer is discarded can be finished, offline too', async () => {
  const walk = await openWalk({ questions: someQuestions(1) });
  const refused = { status: 422, body: new Refusal('invalid').body };
  await walk.app.setOnline(false);
  await answer('Yes');
  await pass(1000);
  await tap('Submit');
  walk.app.replies['POST /sync'] = { results: [refused, refused] };
  await walk.app.setOnline(true);
  await walk.app.setOnline(false);
  await tap('1 item could not be sent');
  await tap('Discard');
  await tapInDialog('Discard');

  await walk.restart();
  expect(screen.queryByText('Audit submitted')).toBeNull();
  await answer('No');
  await endWindow(walk);
  await walk.app.setOnline(true);
  expect(walk.server.answers()).toMatchObject([{ value: 'no' }]);
  expect(walk.server.audit(walk.audit.id).status).toBe('completed');
});
