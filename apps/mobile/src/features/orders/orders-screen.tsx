import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useStore } from "@/features/stores/use-store";
import { Button, IconButton } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { formatDay, formatNumber, formatWeekdays, joined } from "@/ui/format";
import { GroupedList } from "@/ui/grouped-list";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Empty } from "@/ui/states";
import { type Order, useOrders, useRemoveOrder } from "./orders";

export function OrdersScreen(): ReactNode {
  const { name, today } = useStore();
  const query = useOrders();
  const isPast = ({ lastDate }: Order): boolean => (lastDate ?? today) < today;

  function inOrder(orders: Order[]): Order[] {
    const current = orders.filter((order) => !isPast(order));
    current.sort((a, b) => Number(a.repeats) - Number(b.repeats));
    return [...current, ...orders.filter(isPast).reverse()];
  }

  function groupOf(order: Order): string {
    if (isPast(order)) return "Past";
    return order.repeats ? "Standing orders" : "Pre-orders";
  }

  return (
    <Screen
      title="Orders"
      subtitle={name}
      back="/account"
      query={query}
      scroll={!query.data}
      footer={
        <Button
          label="Add an order"
          icon={Plus}
          writes
          onPress={() => router.push("/orders/new")}
        />
      }
    >
      <QueryView query={query}>
        {({ orders }) => (
          <GroupedList
            items={inOrder(orders)}
            groupOf={groupOf}
            keyOf={({ id }) => id}
            row={(order) => <OrderRow order={order} />}
            empty={
              <Empty
                icon={ClipboardList}
                title="No orders."
                message="Add a pre-order or a standing wholesale order, and it gets a line of its own on the sheet."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function OrderRow({ order }: { order: Order }): ReactNode {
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
      detail={[when, what, note].filter(Boolean).join("\n")}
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
