const MAX_REMEMBERED = 100_000;

/** A till repeats its few dates, prices and names endlessly, so each is worked out once. */
export function memo<Value>(compute: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, { text: string; value: Value }>();
  let last: { text: string; value: Value } | undefined;
  return (text) => {
    if (last?.text !== text) last = known.get(text);
    if (!last) {
      if (known.size >= MAX_REMEMBERED) known.clear();
      // A cell is a view into its whole chunk of the file, which keeping it would keep alive.
      const copy = structuredClone(text);
      last = { text: copy, value: compute(copy) };
      known.set(copy, last);
    }
    return last.value;
  };
}
