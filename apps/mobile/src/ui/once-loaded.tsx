import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { QueryView } from "./query-view";
import { Screen, type ScreenProps } from "./screen";

export interface OnceLoadedProps<Data> extends Pick<ScreenProps, "title" | "back"> {
  query: UseQueryResult<Data>;
  /** A whole screen. */
  children: (data: Data) => ReactNode;
}

/**
 * For a form that starts from saved values. It waits for fresh ones, or it would save old ones
 * back, and then holds them still, so that a refresh cannot take the form away.
 */
export function OnceLoaded<Data>({ query, children, ...screen }: OnceLoadedProps<Data>): ReactNode {
  const { data, isFetching, isFetchedAfterMount } = query;
  const [held, hold] = useState<Data>();
  if (held !== undefined) return children(held);
  if (data !== undefined && (isFetchedAfterMount || !isFetching)) hold(data);
  return (
    <Screen {...screen}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
