import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { IconButton } from "./button";
import { Input } from "./input";
import { Inline } from "./layout";
import { RADIUS, typeScale, useColors, useSize } from "./theme";

export interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  step?: number;
  min?: number;
  max?: number;
}

/** A whole quantity, stepped or typed. */
export function Stepper({
  label,
  value,
  onChange,
  step = 1,
  min = 0,
  max = 99_999,
}: StepperProps): ReactNode {
  const colors = useColors();
  const { scale } = useSize();
  const [typing, setTyping] = useState<string | null>(null);
  const change = (next: number, typed: string | null = null): void => {
    setTyping(typed);
    onChange(Math.min(Math.max(next, min), max));
  };
  return (
    <Inline
      gap="none"
      style={{
        alignSelf: "flex-start",
        borderWidth: 1,
        borderRadius: RADIUS,
        borderColor: colors.edge,
      }}
    >
      <IconButton
        label={`Less: ${label}`}
        icon={Minus}
        disabled={value <= min}
        onPress={() => change(value - step)}
      />
      <Input
        label={label}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        maxLength={String(max).length}
        value={typing ?? String(value)}
        onChangeText={(text) => {
          const digits = text.replace(/\D/g, "");
          change(Number(digits), digits);
        }}
        onBlur={() => setTyping(null)}
        style={{
          width: 88 * scale,
          paddingHorizontal: 0,
          borderWidth: 0,
          textAlign: "center",
          fontFamily: typeScale.quantity.fontFamily,
          fontSize: typeScale.quantity.fontSize * scale,
        }}
      />
      <IconButton
        label={`More: ${label}`}
        icon={Plus}
        disabled={value >= max}
        onPress={() => change(value + step)}
      />
    </Inline>
  );
}
