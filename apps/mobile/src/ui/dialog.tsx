import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSignal } from "@/platform/signal";
import { IconButton } from "./button";
import { concealed } from "./concealed";
import { Inline } from "./layout";
import { TearEdge } from "./tear-edge";
import { Text } from "./text";
import { space, useColors, useIsLaptop, useSize } from "./theme";

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A slip over the screen, open for as long as it is rendered. On iOS it hides toasts, so it shows
 * its own errors, as `Form` does. A long form belongs on a pushed screen.
 */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const centred = useIsLaptop();
  const { scale } = useSize();
  return (
    <Modal
      visible={!useSignal(concealed)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{
          flex: 1,
          alignItems: "center",
          justifyContent: centred ? "center" : "flex-end",
          paddingTop: insets.top + space.xl,
        }}
      >
        <View
          style={{
            width: "100%",
            maxWidth: 480 * scale,
            flexShrink: 1,
            borderWidth: centred ? 1 : 0,
            borderColor: colors.rule,
            backgroundColor: colors.paper,
          }}
        >
          <Inline
            justify="space-between"
            style={{ backgroundColor: colors.kraft, padding: space.xs, paddingLeft: space.lg }}
          >
            <Text variant="heading" level={2}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Inline>
          <TearEdge />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              gap: space.lg,
              padding: space.lg,
              paddingTop: space.xl,
              paddingBottom: space.lg + insets.bottom,
            }}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
