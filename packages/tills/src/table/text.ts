import { Refusal } from "@daybake/core/refusal";
import iconv from "iconv-lite";
import { chardet } from "jschardet";

/** Small enough that a chunk's rows are garbage before the collector has to move them. */
const CHUNK_BYTES = 64 * 1024;

/** Each megabyte holds up other requests for some 40 ms. */
const SAMPLE_BYTES = 1024 * 1024;

// Left open, the choice strays to rare code pages on a file that is nearly all digits.
const ENCODINGS = ["utf-8", "utf-16", "utf-16-le", "utf-16-be", "cp1252", "cp932"];

export function encodingOf(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: SAMPLE_BYTES,
  });
  if (encoding === null) {
    throw new Refusal("invalid", "This is not a CSV, TSV or xlsx file. Save it as one of those.");
  }
  return encoding;
}

/** The text piece by piece, with every kind of line end as `\n`. */
export function* textChunks(
  bytes: Uint8Array,
  encoding: string,
): Generator<{ text: string; progress: number }> {
  const decoder = iconv.getDecoder(encoding);
  let endedInReturn = false;
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = Math.min(start + CHUNK_BYTES, bytes.length);
    let text = decoder.write(Buffer.from(bytes.subarray(start, end)));
    if (end === bytes.length) text += decoder.end() ?? "";
    if (endedInReturn && text.startsWith("\n")) text = text.slice(1);
    endedInReturn = text.endsWith("\r");
    yield { text: text.replace(/\r\n?/g, "\n"), progress: end / bytes.length };
  }
}
