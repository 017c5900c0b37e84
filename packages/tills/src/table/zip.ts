import { Refusal } from "@daybake/core/refusal";
import { MAX_TILL_FILE_BYTES, TILL_FILE_TOO_LARGE } from "@daybake/core/till-files";
import yauzl from "yauzl";

const MAX_PARTS = 10_000;

export interface Part {
  size: number;
  chunks: () => AsyncGenerator<Buffer>;
}

export function damaged(): Refusal {
  return new Refusal("invalid", "This file is damaged or cut short. Export it again.");
}

/** The parts of a zip by path. Their stated sizes can be trusted: yauzl stops one that lies. */
export async function openZip(bytes: Uint8Array): Promise<Map<string, Part>> {
  const parts = new Map<string, Part>();
  let unpacked = 0;
  try {
    const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    const zip = await yauzl.fromBufferPromise(buffer);
    if (zip.entryCount > MAX_PARTS) throw damaged();
    for await (const entry of zip.eachEntry()) {
      unpacked += entry.uncompressedSize;
      parts.set(entry.fileName, { size: entry.uncompressedSize, chunks: () => unpack(zip, entry) });
    }
  } catch {
    throw damaged();
  }
  if (unpacked > MAX_TILL_FILE_BYTES) throw new Refusal("too_large", TILL_FILE_TOO_LARGE);
  return parts;
}

async function* unpack(zip: yauzl.ZipFile, entry: yauzl.Entry): AsyncGenerator<Buffer> {
  try {
    yield* await zip.openReadStreamPromise(entry);
  } catch {
    throw damaged();
  }
}
