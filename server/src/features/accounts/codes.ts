import { randomInt } from 'node:crypto';
import { hashSecret } from '../../http/authenticate';

/** Without 0, 1, I and O, which are mistaken for each other. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** 80 random bits that can be typed: `7KQM-2XWD-9HTC-4RBF`. */
export function newCode(): string {
  const group = (): string => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}

/** The same for a code in any letter case, with or without its dashes, and for the link that holds it. */
export function hashCode(typed: string): string {
  const code = /code=([\w-]+)/.exec(typed)?.[1] ?? typed;
  return hashSecret(code.toUpperCase().replace(/[^A-Z\d]/g, ''));
}
