export { captureException, close, init, startInactiveSpan } from "@sentry/browser";

export const INTEGRATIONS = ["GlobalHandlers", "LinkedErrors", "Dedupe"];
