// What the routes say of themselves, read from their gates and validators.
import type { Day } from "@daybake/core/days";
import type { RouterRoute } from "hono/types";
import { type Access, accessOf } from "./gate.ts";
import { type Inputs, inputsOf } from "./input.ts";

export interface Endpoint extends Inputs {
  method: string;
  path: string;
  access: Access;
}

/** Some rules depend on the date, so the schemas are those of `today`. */
export function endpointsOf(routes: RouterRoute[], today: Day): Endpoint[] {
  const chains = Map.groupBy(routes, ({ method, path }) => `${method} ${path}`);
  return [...chains.values()].flatMap(([gate, ...rest]) => {
    if (!gate) return [];
    const endpoint = { method: gate.method, path: gate.path, access: accessOf(gate.handler) };
    return Object.assign(endpoint, ...rest.map(({ handler }) => inputsOf(handler, today)));
  });
}
