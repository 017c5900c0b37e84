import type { HttpBindings } from "@hono/node-server";
import { Hono } from "hono";
import type { Services } from "../services.ts";

export interface BaseEnv {
  Bindings: Partial<HttpBindings>;
  Variables: { services: Services };
}

/** A feature's routes. Chain them, so that the app's client can read their types. */
export function router(): Hono<BaseEnv> {
  return new Hono<BaseEnv>();
}
