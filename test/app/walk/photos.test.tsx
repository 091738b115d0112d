import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '@tierwalk/domain';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { openPhotoFiles } from '@/services/photoFiles';
import { photoPicker } from '@/services/photoPicker';
import { documentPhotoStore } from '../../device/documentPhotoStore';
import { someQuestions } from '../../device/samples';
import { choose, tap, tapInDialog, type } from '../gestures';
import { pass } from '../harness';
import { inCache, phone } from './phoneModules';
import { openWalk, SETTER } from './walking';

jest.mock('expo-file-system', () => require('./phoneModules').fileSystem);
jest.mock('expo-image-manipulator', () => require('./phoneModules').imageManipulator);
jest.mock('expo-image-picker');

const camera = jest.mocked(ImagePicker);
const SIDEWAYS = { width: 4032, height: 3024, orientation: 6 };
const UPRIGHT = { width: 1536, height: 2048 };

const shot = (file: Parameters<typeof inCache>[0] = SIDEWAYS) => ({
  canceled: false as const,
  assets: [{ ...file, uri: inCache(file) }],
});
const filesIn = (folder: string) => [...phone.files].filter(([uri]) => uri.includes(folder));
const uploaded = () => filesIn('/stored-').map(([, file]) => file);
const empty = (folder: string) => filesIn(folder).forEach(([uri]) => phone.files.delete(uri));

const openOnPhone = () =>
  openWalk(
    { questions: someQuestions(12) },
    { services: { photoPicker, photoFiles: openPhotoFiles() }, replies: documentPhotoStore },
  );

async function failWithPhotoOffline() {
  const walk = await openOnPhone();
  await walk.app.setOnline(false);
  await choose('No');
  await tap('Take photo');
  expect(screen.getByText('Pending')).toBeVisible();
  await tap('Next');
  return walk;
}

beforeEach(() => {
  // Jest leaves Node's FormData in place, which is not the one that a phone has.
  global.FormData = require('react-native/Libraries/Network/FormData').default;
  phone.files.clear();
  camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as any);
  camera.launchCameraAsync.mockImplementation(async () => shot());
});

test('Sideways photo: it is upright at 1536×2048, a small one is not enlarged, and both then leave the device', async () => {
  await openOnPhone();
  await choose('No');
  await tap('Take photo');
  camera.launchImageLibraryAsync.mockResolvedValue(shot({ width: 800, height: 600 }));
  await tap('Choose from library');

  expect(uploaded()).toEqual([UPRIGHT, { width: 800, height: 600 }]);
  expect(screen.getAllByText('Uploaded')).toHaveLength(2);
  expect(filesIn('/photos/')).toEqual([]);
});

test('Upload part: the form is one that the installed SDK’s fetch takes', async () => {
  const { app } = await openOnPhone();
  await choose('No');
  await tap('Take photo');

  const convertRequestBody = require('react-native/Libraries/Network/convertRequestBody').default;
  expect(convertRequestBody(app.callsTo('POST /photos')[0]!.body).formData.at(-1)).toMatchObject({
    uri: expect.stringContaining('/documents/photos/'),
    headers: {
      'content-type': 'image/jpeg',
      'content-disposition': expect.stringMatching(/name="file"; filename=/),
    },
  });
  // An SDK that puts `expo/fetch` in the place of React Native's would throw on that part.
  const globals = require('node:fs').readFileSync(require.resolve('expo/src/winter/runtime.native'), 'utf8');
  expect(globals).not.toMatch(/fetch/);
});

test('Purged cache: the photo uploads from the documents folder', async () => {
  const walk = await failWithPhotoOffline();
  empty('/cache/');
  await walk.app.setOnline(true);
  expect(uploaded()).toEqual([UPRIGHT]);
});

test('Purged cache: if the file is gone the app says so, and still syncs the answer', async () => {
  const walk = await failWithPhotoOffline();
  empty('/photos/');
  await walk.app.setOnline(true);
  expect(walk.server.findings()).toHaveLength(1);

  await tap('1 item could not be sent');
  expect(screen.getByText(/file is no longer on this device/)).toBeVisible();
  await tap('Discard');
  await tapInDialog('Discard');
  expect(await screen.findByText('Everything is sent')).toBeVisible();
});

test('Moved folder: a photo is found after an update has changed the folder’s path', async () => {
  const walk = await failWithPhotoOffline();
  phone.files = new Map(
    [...phone.files].map(([uri, file]) => [uri.replace(phone.home, 'file:///app-2'), file]),
  );
  phone.home = 'file:///app-2';
  await walk.restart();
  await walk.app.setOnline(true);
  expect(uploaded()).toEqual([UPRIGHT]);
});

test('Killed for the camera: the app reopens at question 7, and recovers the photo or asks again', async () => {
  const walk = await openOnPhone();
  await tap('Question 7, not answered');
  await choose('No');
  await type('Note', 'Guard is open');
  if (Platform.OS === 'ios') await tap('Finding owner: Dana Reyes');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', SETTER.id);
  if (Platform.OS === 'ios') await tap('Done');
  camera.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  await tap('Take photo');

  const recovers = Platform.OS === 'android';
  camera.getPendingResultAsync.mockResolvedValue(recovers ? shot() : null);
  await walk.restart('/');

  expect(screen.getByText('7 / 12')).toBeVisible();
  expect(screen.getByText(recovers ? 'Evidence photos' : 'Add an evidence photo')).toBeVisible();
  await tap('Next');
  expect(walk.server.answers()).toMatchObject([
    { value: 'no', note: 'Guard is open', photoIds: recovers ? [expect.any(String)] : [] },
  ]);
  expect(walk.server.findings()).toMatchObject([{ ownerId: SETTER.id }]);
});

test('a photo that the server fails on shows as failed, and retries by itself', async () => {
  const { app } = await openOnPhone();
  app.replies['POST /photos'] = () => Promise.reject(new Refusal('server_error'));
  await choose('No');
  await tap('Take photo');
  expect(screen.getByText('Failed')).toBeVisible();

  Object.assign(app.replies, documentPhotoStore);
  await pass(2000);
  expect(screen.getByText('Uploaded')).toBeVisible();
});

test('a denied camera offers the system’s settings, and the audit goes on', async () => {
  camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as any);
  const { server } = await openOnPhone();
  await choose('No');
  await tap('Take photo');

  expect(screen.getByText('Camera access is off')).toBeVisible();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await tap('Next');
  expect(server.answers()).toMatchObject([{ value: 'no', photoIds: [] }]);
});
