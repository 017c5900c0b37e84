import {
  type EventKind,
  type EventValues,
  MAX_CALENDAR_FILE_MEGABYTES,
} from "@daybake/core/events";
import type { InferResponseType } from "hono/client";
import { useSendDocument } from "@/features/stores/use-send-document";
import { useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";

const { events } = api.stores[":storeId"];

export type LocalEvent = InferResponseType<typeof events.$get>["events"][number];

export const KIND_NAMES = {
  event: "Event",
  holiday: "Local holiday",
  school_holiday: "School holiday",
};

export function useEvents() {
  return useStoreQuery(["events"], (storeId) => json(events.$get({ param: { storeId } })), {
    staleTime: 0,
  });
}

export function useSaveEvent(eventId?: string) {
  return useWrite(
    (event: EventValues, storeId) =>
      json(
        eventId
          ? events[":eventId"].$put({ param: { storeId, eventId }, json: event })
          : events.$post({ param: { storeId }, json: event }),
      ),
    { done: "Event saved" },
  );
}

export function useRemoveEvent(eventId: string) {
  return useWrite(
    (namesakes: boolean, storeId) =>
      json(
        events[":eventId"].$delete({
          param: { storeId, eventId },
          query: { namesakes: String(namesakes) },
        }),
      ),
    { done: "Removed" },
  );
}

export function useImportEvents() {
  return useSendDocument(MAX_CALENDAR_FILE_MEGABYTES, (file, storeId, query: EventKind) =>
    json(events.file.$post({ param: { storeId }, query }, file)),
  );
}
