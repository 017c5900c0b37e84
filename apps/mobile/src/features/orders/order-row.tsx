import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Badge } from "@/ui/badge";
import { IconButton } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { formatDay, formatNumber, formatWeekdays, joined } from "@/ui/format";
import { Row } from "@/ui/row";
import { type Order, useRemoveOrder } from "./orders";

export function OrderRow({ order }: { order: Order }): ReactNode {
  const { id, customer, repeats, running, firstDate, lastDate, weekdays, lines, note } = order;
  const removal = useRemoveOrder(order);
  const action = running ? "End" : "Remove";
  const when = repeats
    ? joined(
        formatWeekdays(weekdays),
        !running && `from ${formatDay(firstDate, "short")}`,
        lastDate && `until ${formatDay(lastDate, "short")}`,
      )
    : formatDay(firstDate);
  const what = lines.map(({ quantity, name }) => `${formatNumber(quantity)} ${name}`).join(", ");

  async function remove(): Promise<void> {
    const message = running
      ? "Its last day is yesterday. Past days stay as they were."
      : "It comes off every sheet that is not ready yet.";
    if (
      await confirm({
        title: `${action} the order of ${customer}?`,
        message,
        action,
        destructive: true,
      })
    )
      await removal.run();
  }

  return (
    <Row
      title={customer}
      detail={[when, what, note, order.isStranded && "It is on no sheet."]
        .filter(Boolean)
        .join("\n")}
      value={order.isStranded && <Badge label="Closed day" tone="warn" />}
      onPress={() => router.push(`/orders/${id}`)}
      action={
        <IconButton
          label={`${action} the order of ${customer}`}
          icon={Trash}
          tone="muted"
          onPress={remove}
        />
      }
    />
  );
}
