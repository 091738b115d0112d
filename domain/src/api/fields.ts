import * as yup from 'yup';
import { remembered, unique } from '../collections';
import { LIMITS } from '../limits';
import { type FieldErrors, Refusal } from '../refusals';
import { isPlantDate } from '../time/dates';

// A message stands under its field, so it repeats neither the field's path nor what was typed.
yup.setLocale({
  mixed: {
    required: 'Required',
    defined: 'Required',
    notNull: 'Required',
    oneOf: 'Choose one of: ${values}',
    notType: ({ type }: { type: string }) => `Must be of type ${type}`,
  },
  string: { min: 'Use at least ${min} characters', max: 'Use at most ${max} characters' },
  number: { min: 'Must be at least ${min}', max: 'Must be at most ${max}', integer: 'Enter a whole number' },
  array: { min: 'Choose at least ${min}', max: 'At most ${max} are allowed' },
});

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const INSTANT = /^(.{10})T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

type ListSchema<T> = yup.ArraySchema<T[] | undefined, yup.AnyObject>;

const onText =
  (change: (text: string) => string | null) =>
  (value: unknown): unknown =>
    typeof value === 'string' ? change(value) : value;

export function isId(text: string): boolean {
  return UUID.test(text);
}

/** The building blocks of every input schema. Each is optional until `.required()`. */
export const field = {
  text: (max: number): yup.StringSchema =>
    yup
      .string()
      .transform(onText((text) => text.trim()))
      .max(max),

  /** Text that may be left out; blank reads as null. */
  optionalText: (max: number): yup.StringSchema<string | null, yup.AnyObject, null, 'd'> =>
    yup
      .string()
      .transform(onText((text) => text.trim() || null))
      .max(max)
      .defined()
      .nullable()
      .default(null),

  id: (): yup.StringSchema =>
    yup
      .string()
      .transform(onText((text) => text.toLowerCase()))
      .matches(UUID, 'Not a valid id'),

  /** One that is too long is refused without a look at the rest of its items. */
  sequence: <T>(item: yup.ISchema<T>, max: number): ListSchema<T> =>
    yup
      .array(item)
      .transform((value: unknown) => (Array.isArray(value) ? value.slice(0, max + 1) : value))
      .max(max),

  /** A sequence without repeats. */
  list: <T>(item: yup.ISchema<T>, max: number): ListSchema<T> =>
    field
      .sequence(item, max)
      .transform((value: unknown) => (Array.isArray(value) && value.length <= max ? unique(value) : value)),

  ids: (max: number = LIMITS.ids): ListSchema<string> => field.list(field.id().required(), max),

  choice: <T extends string>(values: readonly T[]): yup.StringSchema<T | undefined> =>
    yup.string<T>().oneOf(values),

  choices: <T extends string>(values: readonly T[]): ListSchema<NonNullable<T>> =>
    field.list(yup.string<T>().oneOf(values).required(), LIMITS.ids),

  date: (): yup.StringSchema =>
    yup
      .string()
      .test('date', 'Enter a date as YYYY-MM-DD', (text) => typeof text !== 'string' || isPlantDate(text)),

  time: (): yup.StringSchema => yup.string().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:mm'),

  /** Any ISO 8601 spelling with a zone. Pass it through `toInstant` before comparing. */
  instant: (): yup.StringSchema =>
    yup
      .string()
      .test(
        'instant',
        'Enter a time in ISO 8601, with its zone',
        (text) => typeof text !== 'string' || isPlantDate(INSTANT.exec(text)?.[1] ?? ''),
      ),

  /** The last date of a range, beside a field named `from`. */
  endDate: (): yup.StringSchema =>
    field.date().test('order', 'The end is before the start', (to, { parent }) => !to || !(parent.from > to)),

  email: (): yup.StringSchema =>
    field.text(LIMITS.email).email('Enter an e-mail address like name@plant.com'),
};

const REPORTED_FIELDS = 20;

/** Gives the input as the schema reads it, or throws a refusal that names each wrong field. */
export function parseInput<S extends yup.AnySchema>(schema: S, input: unknown): yup.InferType<S> {
  try {
    return schema.validateSync(input, { abortEarly: false, stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    const fields: FieldErrors = {};
    for (const { path, message } of error.inner.slice(0, REPORTED_FIELDS)) fields[path || 'body'] ??= message;
    const message = Object.entries(fields)
      .map(([path, problem]) => `${path}: ${problem}`)
      .join('; ');
    throw new Refusal('invalid', { message, fields });
  }
}

/**
 * `parseInput` for a batch of objects that repeat most of their values: it checks each value of a field once.
 * No rule of the schema may look beyond its own field.
 */
export function batchParser<S extends yup.AnyObjectSchema>(
  schema: S,
): (input: yup.AnyObject) => yup.InferType<S> {
  const fields = Object.entries(schema.fields as Record<string, yup.Schema>).map(([name, rule]) => ({
    name,
    read: remembered((value: unknown): unknown => rule.validateSync(value)),
  }));
  return (input) => {
    const parsed: yup.AnyObject = {};
    try {
      for (const { name, read } of fields) parsed[name] = read(input[name]);
      return parsed;
    } catch {
      return parseInput(schema, input);
    }
  };
}
