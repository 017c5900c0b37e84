// Inputs for any route, made from its JSON Schema: ones that it should take, and ones that break it.
import { addDays, type Day } from "@daybake/core/days";
import * as fc from "fast-check";

export interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  format?: string;
  pattern?: string;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

export interface World {
  today: Day;
  storeId: string;
  /** Ids of rows that a field of this name could mean. */
  idsFor(name: string): unknown[];
}

export type Path = (string | number)[];

const ODD_TEXTS = ["", " ", "'; --", "%_\\", "${x}", "<b>", "=1+1", "a\r\nb", "🥐خبز\u2028", "İß"];
const FAR_DAYS = ["1000-01-01", "1969-12-31", "2024-02-29", "2999-12-31"];
const MAX_GENERATED_ITEMS = 7;

/** Tried in every place of a request. Any may be taken or refused, but none may break the server. */
// oxfmt-ignore
export const ODD_VALUES: unknown[] = [
  undefined, null, true, -1, 0.5, 2 ** 31, 1e308, [], [null], [[1]], { toString: 1 },
  "", "NaN", "\0", "\ud800", "0000-00-00", "2027-02-30", "24:00", "x".repeat(5000),
];

function typeOf(schema: JsonSchema): string | undefined {
  return [schema.type].flat().find((type) => type !== "null");
}

function isNullable(schema: JsonSchema): boolean {
  return [schema.type].flat().includes("null");
}

function plausibleText(schema: JsonSchema, { today }: World): fc.Arbitrary<string> {
  const { format, pattern, maxLength = 20 } = schema;
  if (format === "email") return fc.nat(9).map((number) => `person${number}@example.com`);
  if (format === "date") {
    const around = (max: number) => fc.integer({ min: -max, max }).map((n) => addDays(today, n));
    return fc.oneof(around(1), around(1), around(8), fc.constantFrom(...FAR_DAYS));
  }
  if (pattern && new RegExp(pattern).test("07:30")) {
    return fc.constantFrom("00:00", "02:30", "07:30", "18:00", "23:59");
  }
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.string({ unit: "grapheme", minLength: 1 }),
    fc.constantFrom(...ODD_TEXTS, "é".repeat(maxLength)),
  );
}

function fresh(schema: JsonSchema, name: string, world: World): fc.Arbitrary<unknown> {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const { minimum: min = 0, maximum: max = 100, minItems = 0, maxItems = Infinity } = schema;
  const small = fc.nat(12).map((step) => Math.min(min + step, max));
  switch (typeOf(schema)) {
    case "string":
      return plausibleText(schema, world);
    case "integer":
      return fc.oneof(small, fc.constantFrom(min, max), fc.integer({ min, max }));
    case "number":
      return fc.oneof(small, fc.double({ min, max, noNaN: true }));
    case "boolean":
      return fc.boolean();
    case "array":
      return fc.array(plausible(schema.items ?? {}, name, world), {
        minLength: minItems,
        maxLength: Math.max(minItems, Math.min(maxItems, MAX_GENERATED_ITEMS)),
      });
    case "object": {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => {
        return [key, plausible(field, key, world)];
      });
      return fc.record<Record<string, unknown>, string>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    default:
      return fc.jsonValue();
  }
}

/** Values within the schema's limits, often at their edges, whose ids mostly name real rows. */
export function plausible(schema: JsonSchema, name: string, world: World): fc.Arbitrary<unknown> {
  if (name === "storeId") return fc.constant(world.storeId);
  const ids = world.idsFor(name);
  return fc.oneof(
    { weight: ids.length > 0 ? 40 : 0, arbitrary: fc.nat().map((at) => ids[at % ids.length]) },
    { weight: 4, arbitrary: fresh(schema, name, world) },
    { weight: isNullable(schema) ? 3 : 0, arbitrary: fc.constant(null) },
  );
}

/** Each field with values that its schema rules out: a wrong type, a NUL byte, or too much. */
export function* forbidden(schema: JsonSchema, path: Path): Generator<[Path, unknown]> {
  for (const [key, field] of Object.entries(schema.properties ?? {})) {
    // Such a field may be ignored, as a closure's times are on a full day.
    if (isNullable(field) && typeOf(field) === "string") continue;
    const here = [...path, key];
    const { maxLength, maximum, minimum, maxItems } = field;
    yield [here, "a\0b"];
    // In an address, every value is text.
    if (here[0] === "body" && typeOf(field) !== "object") yield [here, { a: 1 }];
    if (maxLength !== undefined) yield [here, "x".repeat(maxLength + 1)];
    if (maximum !== undefined) yield [here, maximum + 1];
    if (minimum !== undefined) yield [here, minimum - 1];
    if (maxItems !== undefined) yield [here, Array.from({ length: maxItems + 1 }, () => ({}))];
    yield* forbidden(field, here);
  }
}

/** Every place inside a value. Of a list, only one item of each shape is entered. */
export function placesIn(value: unknown, path: Path = []): Path[] {
  if (typeof value !== "object" || value === null) return [];
  const entries: [string | number, unknown][] = Array.isArray(value)
    ? [...new Map(value.map((item, at) => [String(Object.keys(item ?? {})), at])).values()].map(
        (at) => [at, value[at]],
      )
    : Object.entries(value);
  return entries.flatMap(([key, inner]) => [[...path, key], ...placesIn(inner, [...path, key])]);
}

export function withValueAt(whole: unknown, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const copy: Record<string | number, unknown> = Object.assign(
    Array.isArray(whole) ? [] : {},
    whole,
  );
  copy[key] = withValueAt(copy[key], rest, value);
  return copy;
}
