import { screen } from '@testing-library/react-native';
import { SERVER_TIME_HEADER, workbookTooLarge } from '@tierwalk/domain';
import { shareAsync } from 'expo-sharing';
import { fetch } from 'expo/fetch';
import { page } from '../device/replies';
import { tap } from './gestures';
import { pass, renderApp } from './harness';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, write: jest.fn() })),
}));

/** The server takes five seconds over its reply. */
function replyWith(reply: object) {
  const headers = new Headers({ [SERVER_TIME_HEADER]: '2026-11-03T13:30:00.000Z' });
  jest
    .mocked(fetch)
    .mockImplementation(
      () => new Promise<any>((resolve) => setTimeout(resolve, 5000, { headers, ...reply })),
    );
}

test('the evidence pack shows its progress, then opens the share sheet', async () => {
  const pieces = [Uint8Array.of(1, 2)];
  const read = async () => ({ done: pieces.length === 0, value: pieces.shift() });
  replyWith({ status: 200, body: { getReader: () => ({ read }) } });
  await renderApp('/reports/export?layer=L2');
  await tap('Evidence pack: PDF');
  expect(screen.getByText('Preparing the file…')).toBeOnTheScreen();

  await pass(5000);
  expect(jest.mocked(fetch).mock.lastCall[0]).toMatch(
    '/exports/evidence.pdf?from=2026-10-05&to=2026-11-03&layer=L2',
  );
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/evidence-pack-L2-2026-10-05-to-2026-11-03.pdf');
});

test('a refusal is shown with its way out, even once the sheet has been closed', async () => {
  const { status, body } = workbookTooLarge('answers');
  replyWith({ status, json: async () => body });
  await renderApp('/audits', { replies: { 'GET /audits': page([]) } });
  await tap('Export');
  await tap('Answers: Excel');
  await pass(5000);
  expect(screen.getByText(body.message)).toBeOnTheScreen();

  await tap('Answers: Excel');
  await tap('Dismiss');
  expect(screen.queryByText(body.message)).toBeNull();
  await pass(5000);
  expect(screen.getByText(body.message)).toBeOnTheScreen();
});
