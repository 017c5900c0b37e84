import { tillItemSchema } from "@daybake/core/menu";
import { router } from "expo-router";
import Receipt from "lucide-react-native/icons/receipt";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { messageOf } from "@/platform/failure";
import { Button } from "@/ui/button";
import { Dialog } from "@/ui/dialog";
import { NumberField, SelectField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { formatNumber } from "@/ui/format";
import { GroupedList } from "@/ui/grouped-list";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { useSearch } from "@/ui/search";
import { Empty } from "@/ui/states";
import { Text } from "@/ui/text";
import {
  type Product,
  productOption,
  type TillItem,
  useConfirmMenu,
  useMakeProductOf,
  useMatchTillItem,
  useMenu,
  useTillItems,
} from "./menu";

const NOT_MADE = "Not made here";
const GROUPS = ["New", "On the menu", NOT_MADE, "Not sold lately"];

export function TillItemsScreen(): ReactNode {
  const query = useTillItems();
  const { products = [], confirmed } = useMenu().data ?? {};
  const confirming = useConfirmMenu();
  const [editing, setEditing] = useState<TillItem>();
  const items = query.data?.items ?? [];
  const { found, input } = useSearch(items, ({ name }) => name);
  const names = new Map(
    products.map(({ id, name, retired }) => [id, retired ? `${name} (retired)` : name]),
  );

  function groupOf({ isNew, productId, lastSold }: TillItem): string {
    if (isNew && confirmed) return "New";
    if (productId) return "On the menu";
    return lastSold ? NOT_MADE : "Not sold lately";
  }

  function countsAs({ productId, multiplier }: TillItem): string {
    if (!productId) return "Stays off the sheet";
    return `Counts as ${formatNumber(multiplier, 3)} × ${names.get(productId) ?? "…"}`;
  }

  return (
    <Screen
      title="Till items"
      subtitle="Sold in the last eight weeks"
      back="/menu"
      query={query}
      scroll={!query.data}
      footer={
        items.some((item) => groupOf(item) === "New") && (
          <Button
            label="The new items are right"
            writes
            busy={confirming.busy}
            onPress={() => confirming.run()}
          />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <GroupedList
            items={found.sort((a, b) => GROUPS.indexOf(groupOf(a)) - GROUPS.indexOf(groupOf(b)))}
            groupOf={groupOf}
            keyOf={({ id }) => String(id)}
            header={input}
            row={(item) => (
              <Row
                title={item.name}
                detail={countsAs(item)}
                value={formatNumber(item.sold)}
                onPress={() => setEditing(item)}
              />
            )}
            empty={
              items.length > 0 ? (
                <Text tone="muted">Nothing matches.</Text>
              ) : (
                <Empty
                  icon={Receipt}
                  title="No till items yet."
                  message="They appear with your till's sales."
                >
                  <Button label="Bring in sales" onPress={() => router.push("/import")} />
                </Empty>
              )
            }
          />
        )}
      </QueryView>
      {editing && (
        <MatchDialog item={editing} products={products} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}

interface MatchDialogProps {
  item: TillItem;
  products: Product[];
  onClose: () => void;
}

function MatchDialog({ item, products, onClose }: MatchDialogProps): ReactNode {
  const form = useForm(tillItemSchema, { productId: item.productId, multiplier: item.multiplier });
  const productId = useWatch({ control: form.control, name: "productId" });
  const [match, make] = [useMatchTillItem(item), useMakeProductOf(item)];
  const notMade = {
    value: null,
    label: NOT_MADE,
    detail: "Counts in sales, and stays off the sheet",
  };
  return (
    <Dialog title={item.name} onClose={onClose}>
      <Form form={form} onSubmit={(values) => match.submit(values).then(onClose)}>
        <SelectField
          form={form}
          name="productId"
          label="Counts as"
          hint="Its past sales move with it. A product that is left with no till item retires."
          options={[notMade, ...products.map(productOption)]}
        />
        {productId && (
          <NumberField
            form={form}
            name="multiplier"
            label="Units in one sale"
            hint={`6 for a six-pack, ${formatNumber(0.125, 3)} for an eighth of a cake.`}
            decimal
          />
        )}
      </Form>
      {!item.productId && (
        <Button
          label="Add it to the menu"
          variant="secondary"
          writes
          busy={make.busy}
          onPress={() =>
            make
              .submit()
              .then(onClose, (error: unknown) =>
                form.setError("root.save", { message: messageOf(error) }),
              )
          }
        />
      )}
    </Dialog>
  );
}
