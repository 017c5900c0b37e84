import { inBatches } from "@daybake/core/batches";
import type { ReactNode } from "react";
import { Badge } from "@/ui/badge";
import { formatNumber } from "@/ui/format";
import { Column, Inline } from "@/ui/layout";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import type { Line, Product } from "./kitchen-view";
import { useIsNarrow } from "./section-list";

export function keyOfLine({ productId, kind }: Line): string {
  return `${productId} ${kind}`;
}

export function nameOfLine({ name, kind }: Line): string {
  return kind === "order" ? `${name} for orders` : name;
}

/** What stands before the quantity, as "3 trays," does before 36. */
export function batchesOf(line: Line, product: Product | undefined): string {
  const batches = product && inBatches(line.quantity, product);
  return batches ? `${batches},` : "";
}

interface LineFaceProps {
  line: Line;
  product: Product | undefined;
  done?: boolean;
  /** What the crew has recorded. */
  remark?: string;
}

/** A line's name and quantity, large enough to read from across the bench. */
export function LineFace({ line, product, done, remark }: LineFaceProps): ReactNode {
  const narrow = useIsNarrow();
  const tone = done ? "muted" : "ink";
  const batches = batchesOf(line, product);
  const { changed } = line;
  const amount = (
    <Inline align="baseline" wrap={narrow} style={{ rowGap: 0 }}>
      {batches !== "" && (
        <Text variant="figure" tone={tone}>
          {batches}
        </Text>
      )}
      <Text variant={narrow ? "quantity" : "display"} tone={tone}>
        {formatNumber(line.quantity)}
      </Text>
      {!(narrow && batches) && (
        <Text variant="caption" tone="muted" style={!narrow && { minWidth: 44 }}>
          {line.unit}
        </Text>
      )}
    </Inline>
  );
  return (
    <Inline grow gap="md" style={{ paddingVertical: space.md }}>
      <Column gap="xs" grow>
        <Text variant={narrow ? "strong" : "title"} tone={tone}>
          {line.name}
        </Text>
        {narrow && amount}
        {(changed || line.kind === "order" || Boolean(remark)) && (
          <Inline wrap>
            {line.kind === "order" && <Badge label="For orders" tone="ink" />}
            {changed && <Badge label="Changed" tone="accent" />}
            {remark ? (
              <Text variant="caption" tone="muted">
                {remark}
              </Text>
            ) : null}
          </Inline>
        )}
      </Column>
      {!narrow && amount}
    </Inline>
  );
}
