import type { PhotoDetails, PhotoType } from "@daybake/core/photos";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { InferResponseType } from "hono/client";
import { useStore } from "@/features/stores/use-store";
import { storeKey, useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json, upload } from "@/platform/api";
import { bytesAt } from "@/platform/file-bytes";

const UPLOAD_SECONDS = 90;

const photos = api.stores[":storeId"].photos;

export type Photo = InferResponseType<typeof photos.$get>["photos"][number];

export const TYPE_OPTIONS = [
  { value: "display", label: "Display" },
  { value: "uniform", label: "Uniform" },
] as const;

export function usePhotos(type: PhotoType) {
  const storeId = useStore().id;
  return useInfiniteQuery({
    queryKey: storeKey(storeId, ["photos", type]),
    queryFn: ({ pageParam }) =>
      json(photos.$get({ param: { storeId }, query: { type, before: pageParam || undefined } })),
    initialPageParam: "",
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.photos),
  });
}

export function usePhoto(photoId: string) {
  return useStoreQuery(["photo", photoId], (storeId) =>
    json(photos[":photoId"].$get({ param: { storeId, photoId } })),
  );
}

/** Sending one id again adds no second photo. */
export function useUploadPhoto() {
  return useWrite(
    async ({ uri, ...details }: PhotoDetails & { id: string; uri: string }, storeId) =>
      json(
        api.photos.$post(
          { query: { ...details, storeId } },
          upload(await bytesAt(uri), UPLOAD_SECONDS),
        ),
      ),
    { done: "Photo added" },
  );
}

export function useDeletePhoto() {
  return useWrite(
    (photoId: string, storeId) => json(photos[":photoId"].$delete({ param: { storeId, photoId } })),
    { done: "Photo deleted" },
  );
}
