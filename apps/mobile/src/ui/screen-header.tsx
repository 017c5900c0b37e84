import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { IconButton } from "./button";
import { Column, Inline } from "./layout";
import { usePage } from "./page";
import { Text } from "./text";
import { space, useIsLaptop } from "./theme";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  onBack?: () => void;
  children: ReactNode;
}

// The header does not scroll, so large text must not let it fill the screen.
const HEADER_TEXT = { maxFontSizeMultiplier: 1.4, numberOfLines: 2 };

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactNode {
  const { column } = usePage();
  const minHeight = useIsLaptop() ? 84 : 64;
  return (
    <Inline gap="xs" style={[column, { minHeight, paddingVertical: space.sm }]}>
      {onBack && (
        <Inline style={{ marginLeft: -space.md }}>
          <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />
        </Inline>
      )}
      <Column gap="none" grow>
        <Text variant="title" level={1} {...HEADER_TEXT}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" tone="muted" {...HEADER_TEXT}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Inline gap="none" style={{ marginRight: -space.sm }}>
        {children}
      </Inline>
    </Inline>
  );
}
