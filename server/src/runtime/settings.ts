import {
  type AnyObjectSchema,
  type InferType,
  number,
  type NumberSchema,
  string,
  type StringSchema,
  ValidationError,
} from 'yup';
import { StartError } from './lifecycle';

const LOOPBACK_HOST = /^(localhost|\[::1\]|127(\.\d+){3})$/;

export function isLoopbackHost(hostname: string): boolean {
  return LOOPBACK_HOST.test(hostname);
}

export function isEncryptedOrLocal({ protocol, hostname }: URL): boolean {
  return protocol === 'https:' || (protocol === 'http:' && isLoopbackHost(hostname));
}

/** A setting that, if given, must pass `check` without throwing. `rule` ends the sentence that starts with its name. */
export function setting(rule: string, check: (value: string) => unknown): StringSchema {
  return string().test('setting', rule, (value) => {
    try {
      return value === undefined || Boolean(check(value));
    } catch {
      return false;
    }
  });
}

export function wholeNumber(min: number, max: number): NumberSchema {
  const rule = `must be a whole number from ${min} to ${max}`;
  return number().typeError(rule).integer(rule).min(min, rule).max(max, rule);
}

export const portSetting = wholeNumber(1, 65_535);

export const databaseUrlSetting = setting(
  'must be an address such as postgres://user:password@host:5432/tierwalk',
  (value) => /^postgres(ql)?:$/.test(new URL(value).protocol),
);

/** Names every missing or wrong setting in a sentence of its own. No value is repeated: it may be a secret. */
export function readSettings<S extends AnyObjectSchema>(schema: S, env: NodeJS.ProcessEnv): InferType<S> {
  const given = Object.keys(schema.fields).map((name) => [name, env[name]?.trim() || undefined]);
  try {
    return schema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const sentences = new Set(error.inner.map(({ path, message }) => `${path} ${message}.`));
    throw new StartError([...sentences].join('\n'));
  }
}
