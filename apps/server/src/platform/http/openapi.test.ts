import { Validator } from "@seriousme/openapi-schema-validator";
import { expect, test } from "vitest";
import { api } from "../../api.ts";
import { setup } from "../../testing/setup.ts";
import { openApiDocument } from "./openapi.ts";

const document = JSON.parse(JSON.stringify(await openApiDocument(api.routes, "2027-03-10")));
const operations = Object.entries(document.paths).flatMap(([path, methods]) => {
  return Object.entries(methods).map(([method, operation]) => {
    return { name: `${method.toUpperCase()} ${path.replaceAll(/{(\w+)}/g, ":$1")}`, ...operation };
  });
});

test("the server gives a valid OpenAPI document of all its routes", async () => {
  const { body } = await (await setup()).request("GET", "/openapi.json");
  expect(body).toEqual(document);
  expect(await new Validator().validate(body)).toEqual({ valid: true });
  const routes = api.routes.map(({ method, path }) => `${method} ${path}`);
  expect(new Set(operations.map(({ name }) => name))).toEqual(new Set(routes));
  const tokens = operations.flatMap(({ security }) => security.flatMap(Object.keys));
  expect(Object.keys(document.components.securitySchemes)).toEqual(
    expect.arrayContaining([...new Set(tokens)]),
  );
});

test("an operation says who may call it and what it takes", () => {
  expect(document.paths["/photos"].post).toMatchObject({
    description: "For the store's owners and managers, on the plus plan.",
    security: [{ user: [] }],
    parameters: expect.arrayContaining([
      expect.objectContaining({ name: "type", in: "query", required: true }),
    ]),
    requestBody: { description: "Up to 10 MB." },
  });
  const { content } = document.paths["/stores/{storeId}/hints"].post.requestBody;
  expect(content["application/json"].schema).toMatchObject({
    required: ["date", "direction", "size"],
    properties: { date: { format: "date" }, note: { maxLength: 200 } },
  });
});

/** The paths of a schema's values that could be of any size. */
function unlimited(schema, path) {
  const type = [schema.type].flat().find((name) => name !== "null");
  const has = (...keys) => keys.some((key) => key in schema);
  const limited = {
    string: has("maxLength", "enum", "format") || /^\^[^*+]*\$$/.test(schema.pattern),
    number: has("minimum") && has("maximum"),
    integer: has("minimum") && has("maximum"),
    array: has("maxItems"),
    boolean: true,
    object: true,
  }[type];
  const inner = Object.entries({ ...schema.properties, ...(schema.items && { 0: schema.items }) });
  return [
    ...(limited || has("enum") ? [] : [path]),
    ...inner.flatMap(([name, field]) => unlimited(field, `${path}.${name}`)),
  ];
}

test("every input has a stated limit", () => {
  const found = operations.flatMap(({ name, parameters, requestBody }) => {
    const json = requestBody?.content["application/json"];
    return [
      ...parameters.flatMap((parameter) =>
        unlimited(parameter.schema, `${name} ${parameter.name}`),
      ),
      ...(json ? unlimited(json.schema, `${name} body`) : []),
    ];
  });
  expect(found).toEqual([]);
});
