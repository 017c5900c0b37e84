import type { Day } from "@daybake/core/days";
import { id } from "@daybake/core/fields";
import { convertSchema } from "@sodaru/yup-to-json-schema";
import { Hono } from "hono";
import { describeRoute, type DescribeRouteOptions, generateSpecs } from "hono-openapi";
import type { RouterRoute } from "hono/types";
import * as yup from "yup";
import { VERSION } from "../version.ts";
import { type Endpoint, endpointsOf } from "./endpoints.ts";
import type { Access } from "./gate.ts";

type Parameters = NonNullable<DescribeRouteOptions["parameters"]>;

const TOKENS = {
  user: "The token from `POST /auth/verify`.",
  tablet: "The token from `POST /kitchen/pair`.",
  till: "A store's key, from `daybake till add-key` or the app.",
};

const storePath = yup.object({ storeId: id("Store").required() });

const refusal = yup.object({
  error: yup.string().label("The cause, written for the user").required(),
  code: yup.string().label("The kind of refusal, such as invalid, role or plan").required(),
  field: yup.string().label("The input that was wrong"),
});

function jsonSchema(schema: yup.AnyObjectSchema): object {
  // yup makes up a default for each object.
  return convertSchema(schema.default(undefined));
}

function parameters(place: "path" | "query", schema?: yup.AnyObjectSchema): Parameters {
  const { properties = {}, required = [] } = schema ? convertSchema(schema) : {};
  return Object.entries(properties).map(([name, field]) => {
    return { name, in: place, required: required.includes(name), schema: field as object };
  });
}

function whoMayCall({ caller, role, plan }: Access): DescribeRouteOptions {
  if (caller === "anyone") return { security: [] };
  if (caller !== "member") return { security: [{ [caller]: [] }] };
  const people = role ? "owners" : "owners and managers";
  const description = `For the store's ${people}${plan ? `, on the ${plan} plan` : ""}.`;
  return { description, security: [{ user: [] }] };
}

function operation({
  path,
  access,
  param,
  query,
  json,
  megabytes,
}: Endpoint): DescribeRouteOptions {
  const type = json ? "application/json" : "application/octet-stream";
  const content = { [type]: { schema: json && jsonSchema(json) } };
  return {
    ...whoMayCall(access),
    parameters: [
      ...parameters("path", path.includes(":storeId") ? storePath : undefined),
      ...parameters("path", param),
      ...parameters("query", query),
    ],
    ...(megabytes && {
      requestBody: { description: `Up to ${megabytes} MB.`, required: true, content },
    }),
    responses: {
      "2XX": { description: "Done." },
      default: { $ref: "#/components/responses/Refusal" },
    },
  };
}

/** Made from each route's gate and validators, so that a new route needs no more than those. */
export function openApiDocument(routes: RouterRoute[], today: Day): Promise<object> {
  const described = new Hono();
  for (const endpoint of endpointsOf(routes, today)) {
    described.on(endpoint.method, endpoint.path, describeRoute(operation(endpoint)));
  }
  const schemes = Object.entries(TOKENS).map(([name, description]) => {
    return [name, { type: "http", scheme: "bearer", description }];
  });
  return generateSpecs(described, {
    excludeStaticFile: false,
    documentation: {
      info: {
        title: "Daybake",
        version: VERSION,
        description:
          "Dates and times are on the store's wall clock. Money is in the currency's smallest unit.",
      },
      components: {
        securitySchemes: Object.fromEntries(schemes),
        responses: {
          Refusal: {
            description: "Refused, or failed.",
            content: { "application/json": { schema: jsonSchema(refusal) } },
          },
        },
      },
    },
  });
}
