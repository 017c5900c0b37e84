import { Refusal } from "@daybake/core/refusal";
import {
  type FileAnswers,
  MAX_TILL_FILE_BYTES,
  TILL_FILE_TOO_LARGE,
} from "@daybake/core/till-files";
import type { InferResponseType } from "hono/client";
import { useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json, upload, within } from "@/platform/api";
import type { PickedDocument } from "@/platform/documents";

const FILE_SECONDS = 600;
const PROGRESS_EVERY_MS = 700;

const { uploads, imports } = api.stores[":storeId"];
const anUpload = uploads[":uploadId"];

export type Upload = InferResponseType<typeof uploads.$post>;

export function useImports() {
  return useStoreQuery(["imports"], (storeId) =>
    json(imports.$get({ param: { storeId }, query: {} })),
  );
}

export function useUndoImport() {
  return useWrite(
    (id: number, storeId) =>
      json(
        imports[":importId"].undo.$post(
          { param: { storeId, importId: String(id) } },
          within(FILE_SECONDS),
        ),
      ),
    { done: "Import undone" },
  );
}

export function useSendFile() {
  return useWrite(async ({ name, size, bytes }: PickedDocument, storeId): Promise<Upload> => {
    if (size > MAX_TILL_FILE_BYTES) throw new Refusal("too_large", TILL_FILE_TOO_LARGE);
    return json(
      uploads.$post({ param: { storeId }, query: { name } }, upload(await bytes(), FILE_SECONDS)),
    );
  });
}

export function useAnswer(uploadId: string) {
  return useWrite((answers: FileAnswers, storeId): Promise<Upload> =>
    json(
      anUpload.answers.$post(
        { param: { storeId, uploadId }, json: { columns: undefined, ...answers } },
        within(FILE_SECONDS),
      ),
    ),
  );
}

export function useConfirmUpload(uploadId: string) {
  return useWrite((replace: boolean, storeId) =>
    json(anUpload.confirm.$post({ param: { storeId, uploadId }, json: { replace } })),
  );
}

export function useCancelUpload(uploadId: string) {
  return useWrite((_: void, storeId) => json(anUpload.$delete({ param: { storeId, uploadId } })));
}

export function useUploadStatus(uploadId: string) {
  return useStoreQuery(
    ["upload", uploadId],
    (storeId) => json(anUpload.$get({ param: { storeId, uploadId } })),
    {
      refetchInterval: ({ state }) => state.data?.status === "importing" && PROGRESS_EVERY_MS,
    },
  );
}
