import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column, Inline } from "./layout";
import { Logo } from "./logo";
import { TearEdge } from "./tear-edge";
import { Text } from "./text";
import { space, useColors, useIsLaptop } from "./theme";

/** The first docket that one meets: Daybake's name over a few controls. For signing in or pairing. */
export function CoverPage({
  tagline,
  children,
}: {
  tagline: string;
  children?: ReactNode;
}): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const column = { width: "100%", maxWidth: 460, alignSelf: "center", padding: space.xl } as const;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.paper }}
    >
      <View style={{ height: insets.top, backgroundColor: colors.kraft }} />
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <View
          style={{ paddingTop: useIsLaptop() ? 120 : space.xxl, backgroundColor: colors.kraft }}
        >
          <Column style={column}>
            <Inline>
              <Logo size={52} />
              <Text variant="display" level={1}>
                Daybake
              </Text>
            </Inline>
            <Text tone="muted">{tagline}</Text>
          </Column>
        </View>
        <TearEdge />
        <Column
          gap="xl"
          style={[column, { paddingTop: space.xxl, paddingBottom: space.xl + insets.bottom }]}
        >
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
