/** Every answer of a server that has a DSN names it here, so that one setting serves the app too. */
export const DSN_HEADER = "Daybake-Sentry-Dsn";

/** The header that gives the share of requests to time. */
export const SAMPLE_RATE_HEADER = "Daybake-Sentry-Sample-Rate";

const PRIVATE = [
  // An email, or the password in an address.
  /[^\s"'<>()@]{1,254}@[^\s"'<>()]+/g,
  // A token, a key or an id.
  /[\w-]{20,}/g,
  // A sign-in code or a pairing code.
  /\d(?:[ -]?\d){5,}/g,
];

function withoutSecrets(text: string): string {
  return PRIVATE.reduce((rest, pattern) => rest.replace(pattern, "[removed]"), text);
}

interface Report {
  message?: string;
  exception?: { values?: { value?: string }[] };
}

/** Keeps what went wrong and where, and nothing of whom it happened to. */
export function scrubReport<Event extends Report>(event: Event): Event {
  for (const error of event.exception?.values ?? []) error.value &&= withoutSecrets(error.value);
  const message = event.message && withoutSecrets(event.message);
  const dropped = { user: undefined, request: undefined, extra: undefined, breadcrumbs: undefined };
  return { ...event, ...dropped, message };
}
