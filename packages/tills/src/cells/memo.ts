const MAX_REMEMBERED = 100_000;

/** A till repeats its few dates, prices and names endlessly, so each is worked out once. */
export function memo<Value>(compute: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  let lastText: string | undefined;
  let lastValue: Value | undefined;
  return (text) => {
    let value = text === lastText ? lastValue : known.get(text);
    if (value === undefined) {
      if (known.size >= MAX_REMEMBERED) known.clear();
      // A cell is a view into its whole chunk of the file, which keeping it would keep alive.
      const copy = structuredClone(text);
      value = compute(copy);
      known.set(copy, value);
    }
    lastText = text;
    lastValue = value;
    return value;
  };
}
