import { emailField } from '../api/accounts';
import { groupBy } from '../collections';

const BETWEEN_ENTRIES = /[\r\n;]+/;
const BETWEEN_WORDS = /[\s,<>()[\]"]+|mailto:/i;

const isHeading = (entry: string): boolean => /\be-?mail/i.test(entry) && !/[@.]/.test(entry);

/** A domain with no dot is valid, but in a list it is a slip such as "ana@plant,com". */
const isAddress = (word: string): boolean =>
  emailField.isValidSync(word) && word.includes('.', word.indexOf('@'));

/** The words of an entry that were meant as addresses. The rest is taken for a name. */
function candidatesIn(entry: string): string[] {
  if (!entry.includes('@')) return [entry];
  // "ana.plant.com" has lost its @, unless it stands as the name before an <address>.
  const meantAsAddress = entry.includes('<') ? /@/ : /@|\w\.[a-z]{2,}$/;
  return entry
    .split(BETWEEN_WORDS)
    .map((word) => word.replace(/^'|['.]$/g, ''))
    .filter((word) => meantAsAddress.test(word));
}

/** Reads addresses as people paste them: typed in a row, from a mail's To line, or from spreadsheet rows. */
export function readAddressList(text: string): { addresses: string[]; unreadable: string[] } {
  const candidates = text
    .split(BETWEEN_ENTRIES)
    .map((entry) => entry.trim())
    .filter((entry) => /[^\s,]/.test(entry) && !isHeading(entry))
    .flatMap(candidatesIn);
  const byValidity = groupBy(candidates, isAddress);
  const spellings = groupBy(byValidity.get(true) ?? [], (address) => address.toLowerCase());
  return {
    addresses: [...spellings.values()].map(([first]) => first),
    unreadable: byValidity.get(false) ?? [],
  };
}
