import { screen } from '@testing-library/react-native';
import { workbookTooLarge } from '@tierwalk/domain';
import { shareAsync } from 'expo-sharing';
import { fetch } from 'expo/fetch';
import { page } from '../device/replies';
import { answerDownloads, fileInPieces } from './downloads';
import { tap } from './gestures';
import { pass, renderApp } from './harness';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, write: jest.fn() })),
}));

const SERVER_TAKES_MS = 5000;

test('the evidence pack shows its progress, then opens the share sheet', async () => {
  answerDownloads(fileInPieces(Uint8Array.of(1, 2)), SERVER_TAKES_MS);
  await renderApp('/reports/export?layer=L2');
  await tap('Evidence pack: PDF');
  expect(screen.getByText('Preparing the file…')).toBeOnTheScreen();

  await pass(SERVER_TAKES_MS);
  expect(jest.mocked(fetch).mock.lastCall[0]).toMatch(
    '/exports/evidence.pdf?from=2026-10-05&to=2026-11-03&layer=L2',
  );
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/evidence-pack-L2-2026-10-05-to-2026-11-03.pdf');
});

test('a refusal is shown with its way out, even once the sheet has been closed', async () => {
  const { status, body } = workbookTooLarge('answers');
  answerDownloads({ status, json: async () => body }, SERVER_TAKES_MS);
  await renderApp('/audits', { replies: { 'GET /audits': page([]) } });
  await tap('Export');
  await tap('Answers: Excel');
  await pass(SERVER_TAKES_MS);
  expect(screen.getByText(body.message)).toBeOnTheScreen();

  await tap('Answers: Excel');
  await tap('Dismiss');
  expect(screen.queryByText(body.message)).toBeNull();
  await pass(SERVER_TAKES_MS);
  expect(screen.getByText(body.message)).toBeOnTheScreen();
});
