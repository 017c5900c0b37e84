import { scrubReport } from "@daybake/core/monitoring";
import type { Config } from "./config.ts";

/** Disposing it sends what is waiting, for a moment at most. */
export interface Monitor extends AsyncDisposable {
  reportError(error: unknown): void;
  reportLatency(request: { method: string; route: string; status: number; ms: number }): void;
}

const LAST_WORDS_MS = 1000;

/** Nothing without a DSN. Reports are sent in the background, and dropped if that fails. */
export async function startMonitor(config: Config): Promise<Monitor | undefined> {
  if (!config.SENTRY_DSN) return undefined;
  const sentry = await import("@sentry/node");
  // The default integrations would add requests, console output and source lines.
  const client = sentry.initWithoutDefaultIntegrations({
    dsn: config.SENTRY_DSN,
    integrations: [
      sentry.linkedErrorsIntegration(),
      sentry.onUncaughtExceptionIntegration(),
      sentry.onUnhandledRejectionIntegration({ mode: "strict" }),
    ],
    traceLifecycle: "static",
    tracesSampleRate: config.SENTRY_SAMPLE_RATE,
    sendClientReports: false,
    shutdownTimeout: LAST_WORDS_MS,
    beforeSend: scrubReport,
  });
  return {
    reportError: (error) => void sentry.captureException(error),
    reportLatency({ method, route, status, ms }) {
      const span = { name: `${method} ${route}`, op: "http.server", startTime: Date.now() - ms };
      // A trace of its own, since the sampling is decided once for a trace.
      sentry.startNewTrace(() => {
        const attributes = { "http.response.status_code": status };
        sentry.startInactiveSpan({ ...span, attributes }).end();
      });
    },
    [Symbol.asyncDispose]: async () => {
      await client?.close(LAST_WORDS_MS);
    },
  };
}
