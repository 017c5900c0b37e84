export function loadSentry(): Promise<typeof import("@sentry/browser")> {
  return import("@sentry/browser");
}

export const INTEGRATIONS = ["GlobalHandlers", "LinkedErrors", "Dedupe"];
