import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import { OFFLINE_WRITE, useIsOffline } from "@/platform/network";
import { type Glyph, Icon } from "./icon";
import { Tap } from "./tap";
import { Text } from "./text";
import { RADIUS, space, type Tone, useColors, useSize } from "./theme";
import { toast } from "./toast";

const VARIANTS = {
  primary: { tone: "paper", fill: "ink", outline: "ink" },
  secondary: { tone: "ink", fill: null, outline: "ink" },
  danger: { tone: "accent", fill: null, outline: "accent" },
  quiet: { tone: "accent", fill: null, outline: null },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  /** What a screen reader says, where the label alone is unclear: "Remove Ana". */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  /** It changes something on the server: offline it is disabled, and a press says why. */
  writes?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = "primary", icon, spokenLabel, busy, disabled, writes } = props;
  const colors = useColors();
  const blocked = useIsOffline() && writes;
  const { tone, fill, outline } = VARIANTS[variant];
  const button = (
    <Tap
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || blocked}
      onPress={() => busy || onPress()}
      filled={fill !== null}
      style={{
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        maxWidth: "100%",
        paddingHorizontal: outline ? space.lg : space.sm,
        paddingVertical: space.sm,
        borderRadius: RADIUS,
        borderWidth: outline ? 1.5 : 0,
        borderColor: outline ? colors[outline] : undefined,
        backgroundColor: fill ? colors[fill] : undefined,
      }}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon glyph={icon} tone={tone} size={18} />}
      <Text variant="strong" tone={tone} align="center">
        {label}
      </Text>
    </Tap>
  );
  if (!blocked) return button;
  // A disabled button takes no presses, so a cover takes them for it.
  return (
    <View>
      {button}
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => toast.error(OFFLINE_WRITE)}
      />
    </View>
  );
}

interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => unknown;
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { label, icon, onPress, tone = "ink", busy, disabled } = props;
  const colors = useColors();
  const { target } = useSize();
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={{ width: target, alignItems: "center", borderRadius: RADIUS }}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon glyph={icon} tone={tone} size={22} />
      )}
    </Tap>
  );
}
