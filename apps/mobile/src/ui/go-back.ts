import { type Href, router } from "expo-router";

/** A screen opened by its address has nothing behind it, so it leaves for `otherwise`. */
export function goBack(otherwise: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}
