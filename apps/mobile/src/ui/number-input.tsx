import { currencyDecimals, fromMajorUnits, toMajorUnits } from "@daybake/core/money";
import { type ReactNode, useState } from "react";
import { parseNumber, parseWhole, typedNumber } from "./format";
import { Input, type InputProps } from "./input";
import { fonts } from "./theme";

export interface NumberInputProps extends Omit<InputProps, "value" | "onChange" | "onChangeText"> {
  /** `null` while it is empty, and `NaN` while it holds no number. */
  value: number | null | undefined;
  onChange: (value: number | null) => void;
  /** Offers the decimal separator, and shows at least this many places. */
  decimals?: number;
}

export function NumberInput({
  value,
  onChange,
  decimals,
  onBlur,
  style,
  ...props
}: NumberInputProps): ReactNode {
  // What is being typed, such as "1,", stays as typed until the field is left.
  const [typing, setTyping] = useState<string | null>(null);
  return (
    <Input
      inputMode={decimals === undefined ? "numeric" : "decimal"}
      selectTextOnFocus
      {...props}
      style={[{ fontFamily: fonts.mono }, style]}
      value={typing ?? typedNumber(value, decimals)}
      onChangeText={(text) => {
        setTyping(text);
        onChange(decimals === undefined ? parseWhole(text) : parseNumber(text));
      }}
      onBlur={(event) => {
        if (!Number.isNaN(value)) setTyping(null);
        onBlur?.(event);
      }}
    />
  );
}

/** Typed in major units, and held in minor units. */
export function MoneyInput({
  currency,
  value,
  onChange,
  ...props
}: NumberInputProps & { currency: string }): ReactNode {
  return (
    <NumberInput
      {...props}
      decimals={currencyDecimals(currency) || undefined}
      value={value == null ? null : toMajorUnits(value, currency)}
      onChange={(amount) => onChange(amount === null ? null : fromMajorUnits(amount, currency))}
    />
  );
}
