import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useStore } from "@/features/stores/use-store";
import { Button } from "@/ui/button";
import { GroupedList } from "@/ui/grouped-list";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Empty } from "@/ui/states";
import { OrderRow } from "./order-row";
import { type Order, useOrders } from "./orders";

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
