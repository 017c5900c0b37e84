import { WEEKDAYS } from "@daybake/core/days";
import { productSchema, type ProductValues } from "@daybake/core/menu";
import { STANCE_NAMES, STANCES } from "@daybake/core/stances";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { EditOne } from "@/features/frame/edit-one";
import { useStore } from "@/features/stores/use-store";
import {
  DateField,
  MoneyField,
  NumberField,
  SelectField,
  TextField,
  ToggleField,
  WeekdaysField,
} from "@/ui/form/fields";
import { FormScreen } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { Split } from "@/ui/layout";
import { Section } from "@/ui/section";
import { type Product, productOptions, useMenu, useSaveProduct } from "./menu";
import { SectionField } from "./section-field";

const BLANK: ProductValues = {
  name: "",
  section: "",
  unit: "pcs",
  price: null,
  cost: null,
  batchSize: 1,
  batchName: "batch",
  minimum: 0,
  shelfLifeDays: 1,
  weekdays: WEEKDAYS,
  seasonFrom: null,
  seasonTo: null,
  stance: null,
  startingQuantity: null,
  sellsLikeId: null,
  retired: false,
};

const STANCE_OPTIONS = [
  { value: null, label: "As the store" },
  ...STANCES.map((value) => ({ value, label: STANCE_NAMES[value] })),
];

export function ProductForm({ product }: { product?: Product }): ReactNode {
  const { currency, today } = useStore();
  const products = useMenu().data?.products ?? [];
  const form = useForm(
    productSchema,
    product ? productSchema.cast(product, { stripUnknown: true }) : BLANK,
  );
  const sellsLikeId = useWatch({ control: form.control, name: "sellsLikeId" });
  const models = productOptions(products, sellsLikeId).filter(({ value }) => value !== product?.id);
  const season = { form, inYear: today.slice(0, 4), clearable: true };
  const isStarting = !product || product.startingQuantity !== null || product.sellsLikeId !== null;

  const start = (
    <Section title="Until it has sales" spaced note="Its own sales take over as they arrive.">
      <SelectField
        form={form}
        name="sellsLikeId"
        label="Sells like"
        options={[{ value: null, label: "Nothing else" }, ...models]}
      />
      {!sellsLikeId && (
        <NumberField
          form={form}
          name="startingQuantity"
          label="Starting quantity"
          hint="About how many sell on an ordinary day."
        />
      )}
    </Section>
  );
  return (
    <FormScreen
      title={product?.name ?? "Add a product"}
      back="/menu"
      form={form}
      onSubmit={useSaveProduct(product?.id).submit}
    >
      <TextField form={form} name="name" label="Name" />
      <SectionField form={form} name="section" products={products} />
      <Split always>
        <MoneyField form={form} name="price" label="Price" currency={currency} />
        <MoneyField
          form={form}
          name="cost"
          label="Cost"
          currency={currency}
          hint="Of one, in ingredients."
        />
      </Split>
      {isStarting && start}
      <Section title="Making it" spaced>
        <Split always>
          <NumberField form={form} name="batchSize" label="Batch size" />
          <TextField
            form={form}
            name="batchName"
            label="Batch name"
            autoCapitalize="none"
            hint="Such as tray."
          />
        </Split>
        <Split always>
          <NumberField form={form} name="minimum" label="Minimum" hint="The least to make." />
          <TextField form={form} name="unit" label="Unit" autoCapitalize="none" />
        </Split>
        <NumberField
          form={form}
          name="shelfLifeDays"
          label="Shelf life in days"
          hint="1 means that it is sold only on the day it is made."
        />
        <SelectField
          form={form}
          name="stance"
          label="Waste or sell-outs"
          options={STANCE_OPTIONS}
        />
      </Section>
      <Section title="When" spaced>
        <WeekdaysField form={form} name="weekdays" label="Days made" />
        <Split gap="lg">
          <DateField
            {...season}
            name="seasonFrom"
            label="Season start"
            hint="Leave empty for all year."
          />
          <DateField
            {...season}
            name="seasonTo"
            label="Season end"
            hint="The same dates every year."
          />
        </Split>
        {product && (
          <ToggleField
            form={form}
            name="retired"
            label="Retired"
            hint="Off the sheet. Its history stays."
          />
        )}
      </Section>
      {!isStarting && start}
    </FormScreen>
  );
}

export function EditProduct(): ReactNode {
  return (
    <EditOne title="Product" back="/menu" query={useMenu()} among={({ products }) => products}>
      {(product) => <ProductForm product={product} />}
    </EditOne>
  );
}
