import { inBatches } from "@daybake/core/batches";
import type { Day } from "@daybake/core/days";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/ui/badge";
import { formatNumber } from "@/ui/format";
import { Icon } from "@/ui/icon";
import { Inline } from "@/ui/layout";
import { Row } from "@/ui/row";
import { useColors } from "@/ui/theme";
import { Quantity } from "./quantity";
import type { SheetLine } from "./sheets";

const MARK_SIZE = 22;

/** Only the tablet checks off, so this is a mark and does not look like a box to tick. */
function Mark({ checked }: { checked: boolean }): ReactNode {
  const { edge } = useColors();
  if (checked) return <Icon glyph={Check} tone="good" size={MARK_SIZE} label="Checked off" />;
  return (
    <View style={{ width: MARK_SIZE, alignItems: "center" }}>
      <View style={{ width: 5, height: 5, borderRadius: 3, backgroundColor: edge }} />
    </View>
  );
}

export function LineRow({
  line,
  date,
  ready,
}: {
  line: SheetLine;
  date: Day;
  ready: boolean;
}): ReactNode {
  const { productId, name, quantity, unit, checked, changed } = line;
  const notes = [
    line.kind === "order" && "For orders",
    inBatches(quantity, line),
    line.edited && "Set by hand",
  ].filter(Boolean);
  const spoken = [
    name,
    ...notes,
    changed && "changed",
    `${formatNumber(quantity)} ${unit}`,
    checked && "checked off",
  ];
  const faded = checked || quantity === 0;
  return (
    <Row
      title={name}
      tone={faded ? "muted" : "ink"}
      detail={notes.join(" · ")}
      leading={ready && <Mark checked={checked} />}
      value={
        <Inline>
          {changed && <Badge label="Changed" tone="warn" />}
          <Quantity value={quantity} unit={unit} faded={faded} />
        </Inline>
      }
      spokenLabel={spoken.filter(Boolean).join(", ")}
      onPress={() => router.push(`/sheets/${date}/${productId}`)}
    />
  );
}
