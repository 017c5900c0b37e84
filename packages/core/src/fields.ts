// The yup fields that forms, routes and commands build their schemas from.
import * as yup from "yup";
import { isDay } from "./days.ts";
import { Refusal } from "./refusal.ts";
import { isTime } from "./times.ts";

const MAX_EMAIL_LENGTH = 254;

// Postgres cannot store NUL or half of a surrogate pair, and nobody types them.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

// yup's own `trim` and `lowercase` throw on a value that is not a string.
function ifString(change: (value: string) => string): (value: unknown) => unknown {
  return (value) => (typeof value === "string" ? change(value) : value);
}
const trimmed = ifString((value) => value.trim());
const lowerCased = ifString((value) => value.toLowerCase());

function string(label: string): yup.StringSchema {
  return yup.string().label(label).typeError(`${label} must be text.`).transform(trimmed);
}

/** Trimmed text. Chain `.required()` or `.default("")`. */
export function text(label: string, maxLength: number): yup.StringSchema {
  return string(label)
    .max(maxLength, `${label} can have up to ${maxLength} characters.`)
    .test("storable", `${label} has a character that cannot be saved.`, (value) => {
      return !value || !UNSTORABLE.test(value);
    });
}

/** Trimmed and lower-cased here, and nowhere else. */
export function email(): yup.StringSchema {
  const message = "Enter a valid email address.";
  return text("Email", MAX_EMAIL_LENGTH)
    .transform(lowerCased)
    .email(message)
    .matches(/@.+\./, { message, excludeEmptyString: true });
}

export function id(label: string): yup.StringSchema {
  return string(label)
    .transform(lowerCased)
    .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, `${label} must be a UUID.`);
}

export function day(label = "Date"): yup.StringSchema {
  return string(label)
    .meta({ jsonSchema: { format: "date" } })
    .test("day", `${label} must be a date such as 2027-03-31.`, (value) => {
      return value == null || isDay(value);
    });
}

export function time(label: string): yup.StringSchema {
  return string(label)
    .meta({ jsonSchema: { pattern: "^\\d\\d:\\d\\d$" } })
    .test("time", `${label} must be a time such as 07:30.`, (value) => {
      return value == null || isTime(value);
    });
}

export function choice<Value extends string>(
  label: string,
  values: readonly Value[],
): yup.StringSchema<Value | undefined> {
  return string(label).oneOf(values, `${label} must be one of: ${values.join(", ")}.`);
}

export function decimal(label: string, min: number, max: number): yup.NumberSchema {
  const range = `${label} must be between ${min} and ${max}.`;
  return yup
    .number()
    .label(label)
    .typeError(`${label} must be a number.`)
    .min(min, range)
    .max(max, range);
}

export function whole(label: string, min: number, max: number): yup.NumberSchema {
  return decimal(label, min, max).integer(`${label} must be a whole number.`);
}

export function flag(label: string): yup.BooleanSchema {
  return yup.boolean().label(label).typeError(`${label} must be true or false.`);
}

export function weekdays(label: string) {
  return yup
    .array(whole("A weekday", 0, 6).required())
    .label(label)
    .min(1, "Choose at least one day.")
    .max(7, "A week has seven days.");
}

/** The last day of a range whose first day is the field named `first`. */
export function lastDay(field: yup.StringSchema, first: string) {
  return field
    .nullable()
    .test("order", "The last day cannot be before the first.", (last, { parent }) => {
      // A first day that is no date has an error of its own.
      return (
        !last || typeof parent[first] !== "string" || !isDay(parent[first]) || last >= parent[first]
      );
    });
}

/** The value as the schema casts it, or a refusal that names the first thing wrong with it. */
export function parse<Schema extends yup.AnyObjectSchema>(
  schema: Schema,
  value: unknown,
): yup.InferType<Schema> {
  try {
    return schema.validateSync(value, { stripUnknown: true });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    throw new Refusal("invalid", error.message, error.path || undefined);
  }
}

// yup's own messages read like a stack trace, and its type error repeats the input.
yup.setLocale({
  mixed: {
    required: "${path} is required.",
    defined: "${path} is required.",
    notNull: "${path} cannot be empty.",
    notType: ({ path, type }) => `${path} must be of type ${type}.`,
  },
});
