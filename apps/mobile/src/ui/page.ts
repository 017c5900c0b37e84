import { createContext, type ReactElement, use } from "react";
import type { RefreshControlProps, ViewStyle } from "react-native";

/** True for the four tabs, which have the tab bar under them and nothing to go back to. */
export const InTabsContext = createContext(false);

export interface Page {
  /** Centres content and gives it the page's width and margins. */
  column: ViewStyle;
  /** The room under the last row. */
  bottom: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

export const PageContext = createContext<Page>({ column: {}, bottom: 0 });

/** For what does its own scrolling inside `<Screen scroll={false}>`. */
export function usePage(): Page {
  return use(PageContext);
}
