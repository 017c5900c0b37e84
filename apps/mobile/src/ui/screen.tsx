import { type Href, useIsFocused } from "expo-router";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { type ReactNode, use, useEffect, useState } from "react";
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Unreachable } from "@/platform/failure";
import { useIsOffline } from "@/platform/network";
import { IconButton } from "./button";
import { goBack } from "./go-back";
import { Column } from "./layout";
import { OfflineBanner } from "./offline-banner";
import { InTabsContext, type Page, PageContext } from "./page";
import { Rule } from "./rule";
import { ScreenHeader } from "./screen-header";
import { TearEdge } from "./tear-edge";
import { space, useColors, useIsLaptop } from "./theme";

const WIDTHS = { narrow: 460, page: 720, wide: 1120 };
const IS_WEB = Platform.OS === "web";

export interface ScreenProps {
  title: string;
  subtitle?: string | null;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Where Back leads if there is no screen behind this one; `false` for no Back. */
  back?: Href | false;
  /** The screen's main query: it gets pull to refresh, and dates the offline banner. */
  query?: { refetch: () => Promise<unknown>; dataUpdatedAt: number; error: unknown };
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof WIDTHS;
  /** `false` where the content is a `List`, which scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactNode {
  const { title, subtitle, actions, back, query, footer, width = "page", scroll = true } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const inTabs = use(InTabsContext);
  const isLaptop = useIsLaptop();
  const offline =
    useIsOffline() || (query?.error instanceof Unreachable && query.dataUpdatedAt > 0);
  const [refreshing, setRefreshing] = useState(false);
  useDocumentTitle(title);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await query?.refetch();
    setRefreshing(false);
  }

  const margin = isLaptop ? space.xxl : space.lg;
  const homeBar = inTabs && !isLaptop ? 0 : insets.bottom;
  const page: Page = {
    column: {
      width: "100%",
      maxWidth: WIDTHS[width] + 2 * margin,
      alignSelf: "center",
      paddingHorizontal: margin,
    },
    bottom: space.xxl + (footer ? 0 : homeBar),
    refreshControl:
      query && !IS_WEB ? (
        <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.muted} />
      ) : undefined,
  };
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <PageContext value={page}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.paper }}>
        <View style={[sides, { paddingTop: insets.top, backgroundColor: colors.kraft }]}>
          {offline && <OfflineBanner updatedAt={query?.dataUpdatedAt} />}
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            onBack={inTabs || back === false ? undefined : () => goBack(back)}
          >
            {query && IS_WEB && (
              <IconButton label="Refresh" icon={RotateCw} busy={refreshing} onPress={refresh} />
            )}
            {actions}
          </ScreenHeader>
        </View>
        <TearEdge />
        <View role="main" style={[sides, { flex: 1 }]}>
          {scroll ? (
            <ScrollView
              tabIndex={IS_WEB ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              refreshControl={page.refreshControl}
              contentContainerStyle={[
                page.column,
                { gap: space.xl, paddingTop: space.xl + space.xs, paddingBottom: page.bottom },
              ]}
            >
              {props.children}
            </ScrollView>
          ) : (
            props.children
          )}
          {footer && (
            <View style={{ paddingBottom: homeBar }}>
              <Rule />
              <Column gap="sm" style={[page.column, { paddingVertical: space.md }]}>
                {footer}
              </Column>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </PageContext>
  );
}

function useDocumentTitle(title: string): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (IS_WEB && focused) document.title = `${title} · Daybake`;
  }, [focused, title]);
}
