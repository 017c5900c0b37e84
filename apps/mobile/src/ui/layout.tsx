import { Children, type ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { type Space, space, useIsLaptop } from "./theme";

interface BoxProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

/** Children under each other. */
export function Column({ gap = "md", align, justify, grow, style, ...props }: BoxProps): ReactNode {
  const box = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[box, grow && { flex: 1 }, style]} />;
}

/** Children beside each other. */
export function Inline({ wrap, style, ...props }: BoxProps & { wrap?: boolean }): ReactNode {
  const row = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" } as const;
  return <Column gap="sm" align="center" {...props} style={[row, style]} />;
}

interface SplitProps {
  children: ReactNode;
  gap?: Space;
  /** Side by side on a phone too, as for a pair of times. */
  always?: boolean;
}

/** Equal columns on a laptop, and under each other on a phone. */
export function Split({ children, always, gap = always ? "md" : "xxl" }: SplitProps): ReactNode {
  const beside = useIsLaptop() || always;
  return (
    <Column gap={gap} style={beside && { flexDirection: "row" }}>
      {Children.map(
        children,
        (child) => child && <View style={beside && { flex: 1 }}>{child}</View>,
      )}
    </Column>
  );
}
