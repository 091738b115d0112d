import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

let decoy: Promise<string> | undefined;

/** Takes as long without a hash as with one, so the time does not tell whether an account exists. */
export async function isPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  return verify(passwordHash ?? (await (decoy ??= hashPassword(randomUUID()))), password);
}
