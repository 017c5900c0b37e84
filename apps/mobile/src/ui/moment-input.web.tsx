import type { ReactNode } from "react";
import { useInputStyle } from "./input";
import type { MomentInputProps } from "./moment-input-props";

/** A day or a time, from the browser's picker. */
export function MomentInput({
  label,
  mode,
  value,
  onChange,
  invalid,
  ...limits
}: MomentInputProps): ReactNode {
  const { paddingHorizontal, ...style } = useInputStyle(invalid);
  return (
    <input
      {...limits}
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        ...style,
        width: "100%",
        boxSizing: "border-box",
        borderStyle: "solid",
        paddingInline: paddingHorizontal,
      }}
    />
  );
}
