import * as Sentry from "@sentry/react-native";
import { DSN_HEADER } from "@daybake/core/monitoring";
import { openApp, pass, signedIn } from "@/testing/app";
import { PROFILE, server } from "@/testing/server";

jest.mock("@sentry/react-native", () => ({
  init: jest.fn(),
  close: jest.fn(),
  startInactiveSpan: () => ({ end() {} }),
}));

test("the SDK starts only once the server names a DSN, and stops when it no longer does", async () => {
  const open = async () => {
    await openApp("/account");
    await pass(1000);
  };
  await signedIn();
  await open();
  expect(Sentry.init).not.toHaveBeenCalled();

  const dsn = "http://key@127.0.0.1:9/1";
  server.answers["GET /me"] = () => Response.json(PROFILE, { headers: { [DSN_HEADER]: dsn } });
  jest.setSystemTime(Date.now() + 3_600_000);
  await open();
  expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ dsn, maxBreadcrumbs: 0 }));

  server.answers["GET /me"] = PROFILE;
  jest.setSystemTime(Date.now() + 3_600_000);
  await open();
  expect(Sentry.close).toHaveBeenCalledTimes(1);
});
