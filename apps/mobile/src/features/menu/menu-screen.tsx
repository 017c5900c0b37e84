import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { NewTillItems } from "@/features/getting-started/getting-started";
import { useStore } from "@/features/stores/use-store";
import { Button, IconButton } from "@/ui/button";
import { formatMoney, formatWeekdays, joined } from "@/ui/format";
import { goBack } from "@/ui/go-back";
import { GroupedList } from "@/ui/grouped-list";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { useSearch } from "@/ui/search";
import { Empty } from "@/ui/states";
import { Text } from "@/ui/text";
import { CheckMark } from "@/ui/toggle";
import { type Product, useConfirmMenu, useMenu } from "./menu";
import { MenuTools } from "./menu-tools";
import { SelectionActions } from "./selection-actions";

function describe({
  batchSize,
  batchName,
  minimum,
  shelfLifeDays,
  weekdays,
  seasonFrom,
}: Product): string {
  return joined(
    batchSize > 1 && `${batchSize} per ${batchName}`,
    minimum > 0 && `at least ${minimum}`,
    shelfLifeDays > 1 && `keeps ${shelfLifeDays} days`,
    weekdays.length < 7 && formatWeekdays(weekdays),
    seasonFrom && "seasonal",
  );
}

export function MenuScreen(): ReactNode {
  const { name, currency } = useStore();
  const query = useMenu();
  const confirming = useConfirmMenu();
  const [selected, setSelected] = useState<string[] | null>(null);
  const [showsTools, setShowsTools] = useState(false);
  const { products = [], unplanned = [], confirmed = true } = query.data ?? {};
  const { found, input } = useSearch(products, (product) => `${product.name} ${product.section}`);
  const asksToConfirm = !confirmed && products.length > 0;

  function row(product: Product): ReactNode {
    const { id, price, retired } = product;
    const texts = {
      title: product.name,
      detail: joined(unplanned.includes(id) && "Needs a starting quantity", describe(product)),
      value: formatMoney(price, currency),
    };
    if (!selected)
      return <Row {...texts} tone={retired ? "muted" : undefined} href={`/menu/${id}`} />;
    const checked = selected.includes(id);
    return (
      <Row
        {...texts}
        leading={<CheckMark checked={checked} />}
        state={{ role: "checkbox", "aria-checked": checked }}
        onPress={() =>
          setSelected(checked ? selected.filter((each) => each !== id) : [...selected, id])
        }
      />
    );
  }

  const mainAction = asksToConfirm ? (
    <Button
      label="The menu is right"
      writes
      busy={confirming.busy}
      onPress={async () => (await confirming.run()) && goBack()}
    />
  ) : (
    <Button label="Add a product" icon={Plus} writes onPress={() => router.push("/menu/new")} />
  );
  return (
    <Screen
      title="Menu"
      subtitle={name}
      back="/account"
      query={query}
      scroll={!query.data}
      actions={
        <>
          {products.length > 0 && (
            <IconButton
              label="Select several"
              icon={ListChecks}
              onPress={() => setSelected(selected ? null : [])}
            />
          )}
          <IconButton label="More" icon={Ellipsis} onPress={() => setShowsTools(true)} />
        </>
      }
      footer={
        selected ? (
          <SelectionActions
            products={products}
            selected={selected}
            onDone={() => setSelected(null)}
          />
        ) : (
          mainAction
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <GroupedList
            items={[...found].sort((a, b) => Number(a.retired) - Number(b.retired))}
            groupOf={({ section, retired }) => (retired ? "Retired" : section)}
            keyOf={({ id }) => id}
            row={row}
            header={
              <>
                {asksToConfirm && (
                  <Text tone="muted">
                    Tap a product to give it a batch size or a cost. Select and retire what you
                    don't make here.
                  </Text>
                )}
                <NewTillItems />
                {input}
              </>
            }
            empty={
              products.length > 0 ? (
                <Text tone="muted">Nothing matches.</Text>
              ) : (
                <Empty
                  icon={BookOpen}
                  title="No products yet."
                  message="Bring in your till's sales and the menu writes itself. Or add products one by one."
                >
                  <Button
                    label="Bring in sales"
                    variant="secondary"
                    onPress={() => router.push("/import")}
                  />
                </Empty>
              )
            }
          />
        )}
      </QueryView>
      {showsTools && (
        <MenuTools isEmpty={products.length === 0} onClose={() => setShowsTools(false)} />
      )}
    </Screen>
  );
}
