import { resolve } from "node:path";
import { choice, decimal, email, parse, text, whole } from "@daybake/core/fields";
import * as yup from "yup";

const MAX_SETTING_LENGTH = 2000;

function setting(name: string): yup.StringSchema {
  return text(name, MAX_SETTING_LENGTH);
}

function address(name: string, ...schemes: string[]): yup.StringSchema {
  const message = `${name} must be an address that starts with ${schemes[0]}://.`;
  return setting(name).test("address", message, (value) => {
    return value === undefined || schemes.includes(URL.parse(value)?.protocol.slice(0, -1) ?? "");
  });
}

const settings = yup.object({
  DAYBAKE_DATA: setting("DAYBAKE_DATA").default("daybake-data"),
  DATABASE_URL: setting("DATABASE_URL").matches(
    /^postgres(ql)?:\/\//,
    "DATABASE_URL must start with postgres://.",
  ),
  HOST: setting("HOST").default("127.0.0.1"),
  PORT: whole("PORT", 0, 65535).default(4000),
  METRICS_HOST: setting("METRICS_HOST").default("127.0.0.1"),
  METRICS_PORT: whole("METRICS_PORT", 0, 65535),
  TRUSTED_PROXIES: whole("TRUSTED_PROXIES", 0, 10).default(0),
  LOG_LEVEL: choice("LOG_LEVEL", ["debug", "info", "warn", "error"]).default("info"),
  SMTP_URL: address("SMTP_URL", "smtp", "smtps"),
  MAIL_FROM: setting("MAIL_FROM").when("SMTP_URL", ([url], from) => {
    return url ? from.required("MAIL_FROM is required with SMTP_URL.") : from;
  }),
  OPERATOR_EMAIL: email()
    .label("OPERATOR_EMAIL")
    .when("WEATHER", ([weather], contact) => {
      const message = "MET Norway asks who is calling, so OPERATOR_EMAIL is required with it.";
      return weather === "met-norway" ? contact.required(message) : contact;
    }),
  WEATHER: choice("WEATHER", ["climate", "met-norway", "open-meteo"]).default("climate"),
  WEATHER_URL: address("WEATHER_URL", "https", "http"),
  WEATHER_KEY: setting("WEATHER_KEY").when(["WEATHER", "WEATHER_URL"], ([weather, url], key) => {
    const message =
      "Open-Meteo is not free for commercial use. Set WEATHER_KEY, or WEATHER_URL for your own server.";
    return weather === "open-meteo" && !url ? key.required(message) : key;
  }),
  SENTRY_DSN: setting("SENTRY_DSN").matches(
    /^https?:\/\/\w+@[\w.:-]+(\/[\w.-]+)*\/\d+$/,
    "SENTRY_DSN must look like https://KEY@HOST/PROJECT.",
  ),
  SENTRY_SAMPLE_RATE: decimal("SENTRY_SAMPLE_RATE", 0, 1).default(0.1),
  SQUARE_URL: address("SQUARE_URL", "https", "http"),
});

export type Config = yup.InferType<typeof settings>;

/** An empty variable counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.keys(settings.fields).map((name) => [name, env[name] || undefined]);
  const config = parse(settings, Object.fromEntries(given));
  return { ...config, DAYBAKE_DATA: resolve(config.DAYBAKE_DATA) };
}
