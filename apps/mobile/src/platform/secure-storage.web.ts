import type { Secret } from "./secret";

/** A browser has no secure storage. The server's content security policy guards this instead. */
export function secret<Value>(key: string): Secret<Value> {
  const name = `daybake.${key}`;
  return {
    read: async () => JSON.parse(localStorage.getItem(name) ?? "null"),
    write: async (value) => localStorage.setItem(name, JSON.stringify(value)),
    erase: async () => localStorage.removeItem(name),
  };
}
