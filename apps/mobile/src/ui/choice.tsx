import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { Inline } from "./layout";
import { Row } from "./row";
import { Tap, type TapProps } from "./tap";
import { Text } from "./text";
import { RADIUS, space, useColors } from "./theme";
import { CheckMark } from "./toggle";

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, in `Options` and `Select`. */
  detail?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
  disabled?: boolean;
}

function Key({ label, on, style, ...props }: TapProps & { label: string; on: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Tap
      {...props}
      aria-label={label}
      aria-checked={on}
      filled={on}
      style={[
        { flexDirection: "row", alignItems: "center", gap: space.xs, paddingHorizontal: space.sm },
        { borderColor: colors.edge, backgroundColor: on ? colors.ink : undefined },
        style,
      ]}
    >
      {on && props.role === "checkbox" && <Icon glyph={Check} tone="paper" size={16} />}
      <Text variant={on ? "strong" : "body"} tone={on ? "paper" : "ink"} align="center">
        {label}
      </Text>
    </Tap>
  );
}

/** One of two to four short choices, side by side. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={{
        flexDirection: "row",
        borderWidth: 1,
        borderRadius: RADIUS,
        borderColor: colors.edge,
      }}
    >
      {options.map((option, index) => (
        <Key
          key={option.label}
          role="radio"
          label={option.label}
          on={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={{ flex: 1, borderLeftWidth: index ? 1 : 0 }}
        />
      ))}
    </View>
  );
}

/** One of several choices that need a line of explanation, as rows. */
export function Options<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          title={option.label}
          detail={option.detail}
          leading={<CheckMark round checked={option.value === value} />}
          onPress={() => onChange(option.value)}
          state={{ role: "radio", "aria-checked": option.value === value, disabled }}
        />
      ))}
    </View>
  );
}

interface ChipsProps<Value> extends Omit<ChoiceProps<Value>, "value" | "onChange"> {
  value: readonly Value[];
  onChange: (values: Value[]) => unknown;
}

/** Any number of short choices, such as weekdays. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChipsProps<Value>): ReactNode {
  const flip = (flipped: Value): Value[] =>
    options
      .map((option) => option.value)
      .filter((each) => value.includes(each) !== (each === flipped));
  return (
    <Inline wrap role="group" aria-label={label}>
      {options.map((option) => (
        <Key
          key={option.label}
          role="checkbox"
          label={option.label}
          on={value.includes(option.value)}
          disabled={disabled}
          onPress={() => onChange(flip(option.value))}
          style={{ minWidth: 72, borderWidth: 1, borderRadius: RADIUS }}
        />
      ))}
    </Inline>
  );
}
