import { addDays, WEEKDAYS } from "@daybake/core/days";
import { orderSchema, type OrderValues } from "@daybake/core/orders";
import { useLocalSearchParams } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { View } from "react-native";
import { useDayParam } from "@/features/calendar/use-day-param";
import { EditOne } from "@/features/frame/edit-one";
import { productOptions, useMenu } from "@/features/menu/menu";
import { useStore } from "@/features/stores/use-store";
import { Button, IconButton } from "@/ui/button";
import {
  ChoiceField,
  DateField,
  NumberField,
  SelectField,
  TextField,
  ToggleField,
  WeekdaysField,
} from "@/ui/form/fields";
import { FormScreen } from "@/ui/form/form";
import { type FormOf, useForm } from "@/ui/form/use-form";
import { Column, Inline } from "@/ui/layout";
import { Section } from "@/ui/section";
import { space } from "@/ui/theme";
import { type Order, useOrders, useSaveOrder } from "./orders";

const QUANTITY_WIDTH = 92;
const BLANK_LINE = { quantity: 1 } as OrderValues["lines"][number];
const KINDS = [
  { value: false, label: "Pre-order" },
  { value: true, label: "Standing order" },
];

export function NewOrder(): ReactNode {
  const [chosen, { today }] = [useDayParam(), useStore()];
  const firstDate = useLocalSearchParams().date ? chosen : addDays(today, 1);
  return (
    <OrderForm
      values={{
        customer: "",
        repeats: false,
        firstDate,
        lastDate: null,
        weekdays: WEEKDAYS,
        throughTill: true,
        note: "",
        lines: [BLANK_LINE],
        correctsPast: false,
      }}
    />
  );
}

export function EditOrder(): ReactNode {
  return (
    <EditOne title="Order" back="/orders" query={useOrders()} among={({ orders }) => orders}>
      {(order) => (
        <OrderForm order={order} values={orderSchema.cast(order, { stripUnknown: true })} />
      )}
    </EditOne>
  );
}

function OrderForm({ order, values }: { order?: Order; values: OrderValues }): ReactNode {
  const form = useForm(orderSchema, values);
  const repeats = useWatch({ control: form.control, name: "repeats" });
  return (
    <FormScreen
      title={order ? "Edit order" : "Add an order"}
      back="/orders"
      form={form}
      onSubmit={useSaveOrder(order?.id).submit}
    >
      <TextField form={form} name="customer" label="Customer" />
      <ChoiceField form={form} name="repeats" label="Kind" options={KINDS} />
      {repeats ? (
        <>
          <WeekdaysField form={form} name="weekdays" label="Weekdays" />
          <DateField
            form={form}
            name="firstDate"
            label="First day"
            hint="If it is already in your till's sales, choose the day it began."
          />
          <DateField
            form={form}
            name="lastDate"
            label="Last day"
            hint="Leave empty if it goes on."
            clearable
          />
        </>
      ) : (
        <DateField form={form} name="firstDate" label="Date" />
      )}
      <Lines form={form} />
      <Column gap="none">
        <ToggleField
          form={form}
          name="throughTill"
          label="Rung up on the till"
          hint="On the day, as these products. It is then taken out of walk-in sales."
        />
        {order?.running && (
          <ToggleField
            form={form}
            name="correctsPast"
            label="Correct past days too"
            hint="Otherwise the change holds from today, or from a later first day."
          />
        )}
      </Column>
      <TextField form={form} name="note" label="Note" hint="Optional." />
    </FormScreen>
  );
}

function Lines({ form }: { form: FormOf<OrderValues> }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "lines" });
  const options = productOptions(
    useMenu().data?.products ?? [],
    ...fields.map(({ productId }) => productId),
  );
  return (
    <Section title="What" spaced>
      {fields.map(({ id }, index) => (
        <Inline key={id} role="group" aria-label={`Line ${index + 1}`} align="flex-start">
          <Column grow>
            <SelectField
              form={form}
              name={`lines.${index}.productId`}
              label="Product"
              options={options}
            />
          </Column>
          <View style={{ width: QUANTITY_WIDTH }}>
            <NumberField form={form} name={`lines.${index}.quantity`} label="Quantity" />
          </View>
          {fields.length > 1 && (
            <View style={{ paddingTop: space.xl }}>
              <IconButton
                label={`Remove line ${index + 1}`}
                icon={X}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </Inline>
      ))}
      <Button
        label="Another product"
        variant="quiet"
        icon={Plus}
        onPress={() => append(BLANK_LINE)}
      />
    </Section>
  );
}
