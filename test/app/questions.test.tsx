import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { page } from '../device/replies';
import { someQuestions } from '../device/samples';
import { answerDownloads, fileInPieces } from './downloads';
import { choose, tap, tick } from './gestures';
import { renderApp, settle } from './harness';

const mockWrite = jest.fn();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, size: 1, write: mockWrite })),
}));

const questions = someQuestions(2);
const first = questions[0]!;
const bank = { 'GET /questions': { ...page(questions), total: 2 }, 'GET /teams': page([]) };
const imports = {
  ...bank,
  'POST /imports/questions/preview': {
    rows: [{ line: 2, question: first, problems: [], changes: null }],
    sheets: ['Text'],
    sheet: 'Text',
    columns: [{ title: 'Question', example: first.text, field: 'text' }],
    asksDecimalMark: false,
  },
  'POST /imports/questions': { created: 1, updated: 0, unchanged: 0 },
};

test('an admin writes the first question', async () => {
  const app = await renderApp('/questions', {
    replies: { ...bank, 'GET /questions': { ...page([]), total: 0 }, 'POST /questions': first },
  });
  await tap('Create your first question');
  fireEvent.changeText(await screen.findByLabelText('Question'), 'Guards are in place');
  await choose('Pass / Fail');
  await tap('Save');

  expect(app.callsTo('POST /questions')[0]!.body).toMatchObject({
    text: 'Guards are in place',
    answerType: 'pass_fail',
    expected: 'pass',
  });
  expect(app.path()).toBe('/questions');
});

test('an admin makes every question inactive at once', async () => {
  const app = await renderApp('/questions', {
    replies: { ...bank, 'PATCH /questions': { created: 0, updated: 2, unchanged: 0 } },
  });
  await tick(`Select: ${first.text}`);
  await tap('Select all 2');
  await tap('Change');
  await choose('Active');
  await choose('Make inactive');
  await tap('Apply');
  expect(app.callsTo('PATCH /questions')[0]!.body).toMatchObject({
    ids: questions.map(({ id }) => id),
    active: false,
  });
});

test('a picked file is previewed and imported', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/a.csv', name: 'lpa.csv', size: 40, lastModified: 0 }],
  });
  const app = await renderApp('/questions/import', { replies: imports });
  await tap('Choose a file');
  await settle();
  await tap('Import 1 question');
  expect(await screen.findByText('1 question added')).toBeTruthy();
  expect(app.path()).toBe('/questions');
});

test('pasted text goes as a file, and is still there after going back', async () => {
  await renderApp('/questions/import', { replies: imports });
  fireEvent.changeText(await screen.findByLabelText('Questions'), first.text);
  await tap('Preview');
  expect(mockWrite).toHaveBeenLastCalledWith(first.text);
  await tap('Go back');
  expect(screen.getByDisplayValue(first.text)).toBeTruthy();
});

test('the export arrives in pieces, and goes whole to the share sheet', async () => {
  answerDownloads(fileInPieces(Uint8Array.of(1, 2), Uint8Array.of(3)));
  await renderApp('/questions', { replies: bank });
  await tap('More actions');
  await tap(/Export as CSV/);

  expect(mockWrite).toHaveBeenLastCalledWith(Uint8Array.of(1, 2, 3));
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/questions-2026-11-03.csv');
});
