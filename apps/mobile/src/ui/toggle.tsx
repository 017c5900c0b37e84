import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { Row, type RowProps } from "./row";
import { RADIUS, useColors, useSize } from "./theme";

interface ToggleProps extends Pick<RowProps, "detail" | "icon"> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** A row with a switch. The whole row is its target. */
export function Toggle({ label, value, onChange, disabled, ...row }: ToggleProps): ReactNode {
  return (
    <Row
      {...row}
      title={label}
      spokenLabel={label}
      value={<Slide on={value} disabled={disabled} />}
      onPress={() => onChange(!value)}
      state={{ role: "switch", "aria-checked": value, disabled, legible: true }}
    />
  );
}

function Slide({ on, disabled }: { on: boolean; disabled?: boolean }): ReactNode {
  const colors = useColors();
  const knob = 22 * useSize().scale;
  return (
    <View
      style={{
        width: knob * 2 + 6,
        padding: 2,
        opacity: disabled ? 0.35 : 1,
        alignItems: on ? "flex-end" : "flex-start",
        borderWidth: 1.5,
        borderRadius: RADIUS,
        borderColor: on ? colors.ink : colors.edge,
        backgroundColor: on ? colors.ink : undefined,
      }}
    >
      <View
        style={{
          width: knob,
          height: knob,
          alignItems: "center",
          justifyContent: "center",
          backgroundColor: on ? colors.paper : colors.edge,
        }}
      >
        {on && <Icon glyph={Check} size={16} />}
      </View>
    </View>
  );
}

/** A row's box, round where only one can be chosen. The row itself says whether it is checked. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactNode {
  const colors = useColors();
  const side = 24 * useSize().scale;
  return (
    <View
      style={{
        width: side,
        height: side,
        alignItems: "center",
        justifyContent: "center",
        borderWidth: 1.5,
        borderRadius: round ? side : RADIUS,
        borderColor: checked ? colors.ink : colors.edge,
        backgroundColor: checked ? colors.ink : undefined,
      }}
    >
      {checked && <Icon glyph={Check} tone="paper" size={18} />}
    </View>
  );
}
