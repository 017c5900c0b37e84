import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { type Glyph, Icon } from "./icon";
import { Column, Inline } from "./layout";
import { Text } from "./text";
import { RADIUS, space, useColors } from "./theme";

const KINDS = {
  info: { glyph: Info, tone: "muted", fill: "wash" },
  good: { glyph: CircleCheck, tone: "good", fill: "goodWash" },
  warn: { glyph: TriangleAlert, tone: "warn", fill: "warnWash" },
  error: { glyph: CircleAlert, tone: "accent", fill: "accentWash" },
} as const;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  title?: string;
  message?: string;
  icon?: Glyph;
  /** Buttons. */
  children?: ReactNode;
}

/** A banner in the page. */
export function Notice({ kind = "info", title, message, icon, children }: NoticeProps): ReactNode {
  const colors = useColors();
  const { glyph, tone, fill } = KINDS[kind];
  return (
    <Inline
      role={kind === "error" ? "alert" : undefined}
      gap="md"
      align="flex-start"
      style={{ padding: space.md, borderRadius: RADIUS, backgroundColor: colors[fill] }}
    >
      <Icon glyph={icon ?? glyph} tone={tone} size={22} />
      <Column gap="xs" grow>
        {title && <Text variant="strong">{title}</Text>}
        {message && <Text variant={title ? "caption" : "body"}>{message}</Text>}
        {children && (
          <Inline wrap style={{ paddingTop: space.xs }}>
            {children}
          </Inline>
        )}
      </Column>
    </Inline>
  );
}
