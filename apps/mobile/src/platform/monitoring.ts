// Crashes and API latency go where the server sends its own. Without that, the SDK is never loaded.
import { DSN_HEADER, SAMPLE_RATE_HEADER, scrubReport } from "@daybake/core/monitoring";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { INTEGRATIONS, loadSentry, type Sentry } from "./sentry";

const KEY = "daybake.monitoring";

let setting: string | null | undefined;
let running: Promise<Sentry | undefined> = Promise.resolve(undefined);

async function start(stored: string): Promise<Sentry> {
  const [dsn, sampleRate] = stored.split(" ");
  const sentry = await loadSentry();
  sentry.init({
    dsn,
    tracesSampleRate: Number(sampleRate),
    integrations: (all) => all.filter(({ name }) => INTEGRATIONS.includes(name)),
    // Native crashes do not pass `beforeSend`, and their breadcrumbs would hold addresses.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: scrubReport,
  });
  return sentry;
}

function follow(wanted: string | null): void {
  setting = wanted;
  running = running
    .then((sentry) => sentry?.close())
    .then(() => (wanted ? start(wanted) : undefined))
    .catch(() => undefined);
}

/** Starts from the last known setting, so that a crash before the first answer is reported too. */
export function resumeMonitoring(): void {
  void AsyncStorage.getItem(KEY).then((stored) => setting === undefined && follow(stored));
}

export function reportCrash(error: unknown): void {
  void running.then((sentry) => sentry?.captureException(error));
}

/** Call it with each answer of the server, and the time at which it was asked for. */
export function noteCall(method: string, started: number, answer: Response): void {
  const { headers, ok, status, url } = answer;
  const dsn = headers.get(DSN_HEADER);
  const wanted = dsn && `${dsn} ${headers.get(SAMPLE_RATE_HEADER)}`;
  // A failure may be a proxy's, which says nothing of the setting.
  if (ok && wanted !== setting) {
    follow(wanted);
    void (wanted ? AsyncStorage.setItem(KEY, wanted) : AsyncStorage.removeItem(KEY));
  }

  const ended = Date.now();
  const route = url.replace(/^\w+:\/\/[^/]*|\?.*/g, "").replace(/[^/]*\d[^/]*/g, "*");
  const attributes = { "http.response.status_code": status };
  const span = { name: `${method} ${route}`, op: "http.client", startTime: started, attributes };
  void running.then((sentry) => sentry?.startInactiveSpan(span).end(ended));
}
