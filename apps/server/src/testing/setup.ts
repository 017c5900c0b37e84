import { onTestFinished } from "vitest";
import { openTestDaybake, type TestDaybake, type TestOptions } from "./daybake.ts";

/** A server for one test, closed when the test ends. */
export async function setup(options?: TestOptions): Promise<TestDaybake> {
  const daybake = await openTestDaybake(options);
  onTestFinished(() => daybake[Symbol.asyncDispose]());
  return daybake;
}
