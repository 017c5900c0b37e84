import Ban from "lucide-react-native/icons/ban";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/ui/button";
import { joined } from "@/ui/format";
import { Icon } from "@/ui/icon";
import { Inline } from "@/ui/layout";
import { Rule } from "@/ui/rule";
import { Tap } from "@/ui/tap";
import { Text } from "@/ui/text";
import { RADIUS, space, useColors, useSize } from "@/ui/theme";
import { CheckMark } from "@/ui/toggle";
import type { Line } from "./kitchen-view";
import { batchesOf, LineFace, nameOfLine } from "./line-face";
import { useIsNarrow } from "./section-list";
import { useKitchen, type WorkDay } from "./use-kitchen";

const SOLD_OUT_WIDTH = 124;

export function isChecked(day: WorkDay, line: Line): boolean {
  return day.recordOf(line.productId).checkedAt[line.kind] !== null;
}

function remarkOn(day: WorkDay, { productId, kind, quantity, changed }: Line): string {
  const record = day.recordOf(productId);
  const { made, extraMade, carriedIn, expired } =
    kind === "walk_in"
      ? { ...record, ...day.stock[productId] }
      : { made: record.checkedUnits.order, extraMade: 0 };
  const short = changed && made !== null ? quantity - made - extraMade : 0;
  return joined(
    Boolean(expired) && `Throw away ${expired} kept too long`,
    Boolean(carriedIn) && `${carriedIn} kept from before`,
    made !== null && made !== quantity && `Made ${made}`,
    extraMade > 0 && `${extraMade} more baked`,
    short > 0 && `${short} still to bake`,
  );
}

interface LineRowProps {
  day: WorkDay;
  line: Line;
  onEdit: () => void;
}

export function LineRow({ day, line, onEdit }: LineRowProps): ReactNode {
  const { productId, kind } = line;
  const product = useKitchen().products.get(productId);
  const narrow = useIsNarrow();
  const { target } = useSize();
  const checked = isChecked(day, line);
  const walkIn = kind === "walk_in";
  const remark = remarkOn(day, line);
  const amount = `${batchesOf(line, product)} ${line.quantity} ${line.unit}`.trim();
  const spoken = [nameOfLine(line), amount, line.changed ? "changed" : "", remark];
  const gap = narrow ? 0 : space.md;
  const soldOutWidth = narrow ? target : SOLD_OUT_WIDTH;

  return (
    <View>
      <Inline style={{ gap }}>
        <Tap
          role="checkbox"
          aria-checked={checked}
          aria-label={spoken.filter(Boolean).join(", ")}
          onPress={() =>
            day.record({ type: "check", productId, kind, on: !checked, units: line.quantity })
          }
          style={{ flex: 1, userSelect: "none" }}
        >
          <Inline gap={narrow ? "md" : "lg"}>
            <CheckMark checked={checked} />
            <LineFace line={line} product={product} done={checked} remark={remark} />
          </Inline>
        </Tap>
        <Inline style={{ gap, width: soldOutWidth + gap + target }}>
          {walkIn && (
            <>
              <SoldOutKey day={day} line={line} width={soldOutWidth} />
              <IconButton
                label={`Made or baked again: ${line.name}`}
                icon={Pencil}
                onPress={onEdit}
              />
            </>
          )}
        </Inline>
      </Inline>
      <Rule />
    </View>
  );
}

function SoldOutKey({ day, line, width }: { day: WorkDay; line: Line; width: number }): ReactNode {
  const colors = useColors();
  const narrow = useIsNarrow();
  const { soldOutAt } = day.recordOf(line.productId);
  const on = soldOutAt !== null;
  const tone = on ? "paper" : "muted";
  return (
    <Tap
      role="switch"
      aria-checked={on}
      aria-label={`Sold out: ${line.name}`}
      filled={on}
      onPress={() => day.record({ type: "sold_out", productId: line.productId, on: !on })}
      style={{
        width,
        alignItems: "center",
        borderWidth: 1.5,
        borderRadius: RADIUS,
        borderColor: on ? colors.accent : colors.rule,
        backgroundColor: on ? colors.accent : undefined,
      }}
    >
      {narrow && on ? (
        <Icon glyph={Ban} tone={tone} size={16} />
      ) : (
        <Text variant="label" tone={tone} align="center">
          Sold out
        </Text>
      )}
      {on && (
        <Text variant={narrow ? "label" : "figure"} tone={tone}>
          {day.timeOf(soldOutAt)}
        </Text>
      )}
    </Tap>
  );
}
