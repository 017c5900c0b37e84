import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { Icon } from "../icon";
import { Column, Inline } from "../layout";
import { Text } from "../text";

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label over a control, with its hint or its error under it. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      {children}
      {error && (
        <Inline role="alert" gap="xs" align="flex-start">
          <Icon glyph={CircleAlert} tone="accent" size={18} />
          <Text variant="caption" tone="accent">
            {error}
          </Text>
        </Inline>
      )}
      {hint && !error && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
