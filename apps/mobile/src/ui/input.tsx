import type { ComponentRef, ReactNode, Ref } from "react";
import { TextInput, type TextInputProps, type TextStyle } from "react-native";
import { type Glyph, Icon } from "./icon";
import { Tap } from "./tap";
import { Text } from "./text";
import { fonts, RADIUS, space, typeScale, useColors, useSize } from "./theme";

/** The outline and type that every kind of input shares. */
export function useInputStyle(invalid?: boolean) {
  const colors = useColors();
  const { target, scale } = useSize();
  return {
    minHeight: target,
    minWidth: 0,
    paddingHorizontal: space.md,
    borderWidth: invalid ? 2 : 1,
    borderRadius: RADIUS,
    borderColor: invalid ? colors.accent : colors.edge,
    backgroundColor: colors.paper,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize * scale,
  } satisfies TextStyle;
}

export interface InputProps extends TextInputProps {
  /** For screen readers. `Field` draws it. */
  label: string;
  invalid?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Input({ label, invalid, style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        useInputStyle(invalid),
        props.multiline && { minHeight: 112, paddingVertical: space.md, textAlignVertical: "top" },
        props.editable === false && { backgroundColor: colors.wash, color: colors.muted },
        style,
      ]}
    />
  );
}

const NOTHING_CHOSEN = "Choose";

interface PickerButtonProps {
  label: string;
  shown: string | undefined;
  icon: Glyph;
  onPress: () => void;
  invalid?: boolean;
  disabled?: boolean;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  shown,
  icon,
  invalid,
  ...tap
}: PickerButtonProps): ReactNode {
  const { color: _color, fontFamily: _family, fontSize: _size, ...box } = useInputStyle(invalid);
  return (
    <Tap
      {...tap}
      aria-label={`${label}: ${shown ?? NOTHING_CHOSEN}`}
      style={[
        box,
        {
          flexDirection: "row",
          alignItems: "center",
          justifyContent: "space-between",
          gap: space.sm,
        },
      ]}
    >
      <Text tone={shown ? "ink" : "muted"}>{shown ?? NOTHING_CHOSEN}</Text>
      <Icon glyph={icon} tone="muted" />
    </Tap>
  );
}
