import { CODE_LENGTH } from "@daybake/core/sign-in";
import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/text";
import { RADIUS, useColors } from "@/ui/theme";

interface CodeBoxesProps {
  value: string;
  onChange: (digits: string) => void;
}

/** One unseen input lies over the boxes, so that pasting and the system's autofill work. */
export function CodeBoxes({ value, onChange }: CodeBoxesProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <Inline aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, place) => {
          const isNext = focused && place === value.length;
          return (
            <View
              key={place}
              style={{
                flex: 1,
                height: 64,
                alignItems: "center",
                justifyContent: "center",
                borderWidth: isNext ? 2 : 1,
                borderRadius: RADIUS,
                borderColor: isNext ? colors.ink : colors.edge,
              }}
            >
              <Text variant="quantity" maxFontSizeMultiplier={1.3}>
                {value[place]}
              </Text>
            </View>
          );
        })}
      </Inline>
      <TextInput
        aria-label={`${CODE_LENGTH}-digit code`}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        // iOS gives no touches to a view that is wholly transparent.
        style={[StyleSheet.absoluteFill, { opacity: 0.02, color: "transparent", fontSize: 16 }]}
      />
    </View>
  );
}
