import { inviteListInput } from '../api/invites';
import { readAddressList } from './addressList';

test.each([
  ['typed in a row', "ana@plant.com, bo.o'neil@plant.com,"],
  ['one to a line', "\r\nana@plant.com\r\n\r\nbo.o'neil@plant.com\r\nANA@plant.com"],
  ['in a sentence', "Please add ana@plant.com and bo.o'neil@plant.com."],
  ['from a To line', `"Ruiz, Ana" <ana@plant.com>; bo.oneil <bo.o'neil@plant.com>`],
  ['in quotes or as links', "'ana@plant.com'; mailto:bo.o'neil@plant.com"],
  ['from a spreadsheet', "Name\tE-mail\nAna Ruiz\tana@plant.com\n\t\nBo O'Neil\tbo.o'neil@plant.com"],
])('a list reads the same %s', (_how, text) => {
  expect(readAddressList(text)).toEqual({
    addresses: ['ana@plant.com', "bo.o'neil@plant.com"],
    unreadable: [],
  });
});

test.each([
  ['ana@plant.com, bo.plant.com', '“bo.plant.com” is not an e-mail address'],
  ['ana@plant.com\nBo Lind', '“Bo Lind” is not an e-mail address'],
  ['ana@plant,com', '“ana@plant” is not an e-mail address'],
  ['ana@@plant.com', '“ana@@plant.com” is not an e-mail address'],
  [' ; ', 'Enter at least one e-mail address'],
])('%j is refused with its cause', (emails, message) => {
  expect(() => inviteListInput.validateSyncAt('emails', { emails })).toThrow(message);
});

test('a list of more than 200 people is refused', () => {
  const emails = Array.from({ length: 201 }, (_, n) => `p${n}@plant.com`).join();
  expect(() => inviteListInput.validateSyncAt('emails', { emails })).toThrow('at most 200 people');
});
