import type { ReactNode } from "react";
import { useStoreQuery } from "@/features/stores/use-store-query";
import { api, json } from "@/platform/api";
import { Column } from "@/ui/layout";
import { Notice } from "@/ui/notice";

const POLL_MS = 50_000;

/** Says that sales have stopped arriving or that the sheet is late. Otherwise it draws nothing. */
export function AlertBanners(): ReactNode {
  const { data } = useStoreQuery(
    ["alerts"],
    (storeId) => json(api.stores[":storeId"].alerts.$get({ param: { storeId } })),
    { refetchInterval: POLL_MS },
  );
  if (!data?.alerts.length) return null;
  return (
    <Column gap="sm">
      {data.alerts.map(({ kind, title, message }) => (
        <Notice key={kind} kind="warn" title={title} message={message} />
      ))}
    </Column>
  );
}
