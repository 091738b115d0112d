import { readNames } from './names';

test.each([
  ['a column', 'Press 1\r\nWeld cell\r\n\r\n'],
  ['a row of cells', 'Press 1\tWeld cell\n'],
  ['commas', ' Press 1,Weld  cell, '],
  ['semicolons', 'Press 1; Weld cell'],
  ['bullets', '• Press 1\n-\tWeld cell'],
  ['a numbered list', '1. Press 1,\n2) Weld cell'],
])('areas pasted as %s read the same', (_, text) => {
  expect(readNames(text)).toEqual(['Press 1', 'Weld cell']);
});

test('a name on a line of its own keeps its commas and figures', () => {
  expect(readNames('Assembly, north\n1.5 t press')).toEqual(['Assembly, north', '1.5 t press']);
});
