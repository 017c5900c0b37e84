import type { Day } from "@daybake/core/days";
import { parse } from "@daybake/core/fields";
import { Refusal } from "@daybake/core/refusal";
import type { Context, Env, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import type { AnyObjectSchema, InferType } from "yup";
import { todayAt } from "../clock.ts";

export const MEGABYTE = 1024 * 1024;
const MAX_JSON_MEGABYTES = 1;

type Fields = Record<string, unknown>;
type Target = "json" | "query" | "param";
type Validator<T extends Target, In, Out> = MiddlewareHandler<
  Env,
  string,
  { in: Record<T, In>; out: Record<T, Out> }
>;

/** What a route takes. `megabytes` limits its body, which is raw bytes unless `json` is set. */
export type Inputs = Partial<Record<Target, AnyObjectSchema>> & { megabytes?: number };

const declaredInputs = new WeakMap<object, (today: Day) => Inputs>();
const parsedBodies = new WeakMap<Context, Fields>();

function declare(inputsOn: (today: Day) => Inputs, handler: MiddlewareHandler): MiddlewareHandler {
  declaredInputs.set(handler, inputsOn);
  return handler;
}

/** What one of a route's handlers checks, if it is one of this file's. */
export function inputsOf(handler: object, today: Day): Inputs {
  return declaredInputs.get(handler)?.(today) ?? {};
}

/** For a route that reads raw bytes. It holds a body of unstated length in memory. */
export function upTo(megabytes: number): MiddlewareHandler {
  return declare(() => ({ megabytes }), limitBody(megabytes));
}

function limitBody(megabytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: megabytes * MEGABYTE,
    onError: () => {
      throw new Refusal("too_large", `That is too large. The limit is ${megabytes} MB.`);
    },
  });
}

function unknownField(name: string): Refusal {
  return new Refusal("invalid", `There is no field named "${name.slice(0, 50)}".`);
}

// yup looks fields up by name, and would take `constructor` for one of its own.
function refuseBuiltInKeys(key: string, value: unknown): unknown {
  if (key in Object.prototype) throw unknownField(key);
  return value;
}

function isFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export async function readJson(c: Context, megabytes = MAX_JSON_MEGABYTES): Promise<Fields> {
  const known = parsedBodies.get(c);
  if (known) return known;

  await limitBody(megabytes)(c, async () => {});
  let value: unknown;
  try {
    value = JSON.parse(await c.req.text(), refuseBuiltInKeys);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("invalid", "The body is not valid JSON.");
  }
  if (!isFields(value)) throw new Refusal("invalid", "The body must be a JSON object.");
  parsedBodies.set(c, value);
  return value;
}

function validator(
  target: Target,
  schema: AnyObjectSchema,
  read: (c: Context) => Fields | Promise<Fields>,
): MiddlewareHandler {
  return async (c, next) => {
    const fields = await read(c);
    const unknown = Object.keys(fields).find((name) => !Object.hasOwn(schema.fields, name));
    // The path's store id is the gate's to check.
    if (unknown !== undefined && target !== "param") throw unknownField(unknown);
    c.req.addValidatedData(target, parse(schema, fields));
    await next();
  };
}

/** A JSON body, read with `c.req.valid("json")`. */
export function body<Schema extends AnyObjectSchema>(
  schema: Schema,
  megabytes = MAX_JSON_MEGABYTES,
): Validator<"json", InferType<Schema>, InferType<Schema>> {
  const read = validator("json", schema, (c) => readJson(c, megabytes));
  return declare(() => ({ json: schema, megabytes }), read);
}

/** A JSON body whose rules depend on the store's date today. */
export function datedBody<Schema extends AnyObjectSchema>(
  schemaOn: (today: Day) => Schema,
): Validator<"json", InferType<Schema>, InferType<Schema>> {
  const read: MiddlewareHandler = (c, next) => {
    const today = todayAt(c.var.store, c.var.services.clock);
    return validator("json", schemaOn(today), readJson)(c, next);
  };
  return declare((today) => ({ json: schemaOn(today), megabytes: MAX_JSON_MEGABYTES }), read);
}

/** The query string, read with `c.req.valid("query")`. */
export function query<Schema extends AnyObjectSchema>(
  schema: Schema,
): Validator<"query", { [Name in keyof InferType<Schema>]?: string }, InferType<Schema>> {
  const read = validator("query", schema, (c) => c.req.query());
  return declare(() => ({ query: schema }), read);
}

/** Path parameters other than `storeId`, read with `c.req.valid("param")`. */
export function params<Schema extends AnyObjectSchema>(
  schema: Schema,
): Validator<"param", Record<keyof InferType<Schema> | "storeId", string>, InferType<Schema>> {
  const read = validator("param", schema, (c) => c.req.param());
  return declare(() => ({ param: schema }), read);
}
