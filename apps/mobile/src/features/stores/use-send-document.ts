import { Refusal } from "@daybake/core/refusal";
import { upload } from "@/platform/api";
import { pickDocument } from "@/platform/pick-document";
import { useWrite, type Write } from "./use-write";

const SENDING_SECONDS = 60;

/** Asks for a small file and sends it. The result is `null` if the user picks none. */
export function useSendDocument<Input, Result>(
  megabytes: number,
  send: (file: { init: RequestInit }, storeId: string, input: Input) => Promise<Result>,
): Write<Input, Result | null> {
  return useWrite(async (input: Input, storeId) => {
    const file = await pickDocument();
    if (!file) return null;
    if (file.size > megabytes * 2 ** 20) {
      throw new Refusal("too_large", `That file is too large. The limit is ${megabytes} MB.`);
    }
    return send(upload(await file.bytes(), SENDING_SECONDS), storeId, input);
  });
}
