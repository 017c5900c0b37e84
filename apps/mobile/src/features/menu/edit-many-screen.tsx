import { menuChangesSchema, type MenuChanges } from "@daybake/core/menu";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useStore } from "@/features/stores/use-store";
import { Select } from "@/ui/select";
import { Field } from "@/ui/form/field";
import { FormScreen } from "@/ui/form/form";
import { type FormOf, useForm } from "@/ui/form/use-form";
import { Column, Inline } from "@/ui/layout";
import { MoneyInput, NumberInput } from "@/ui/number-input";
import { OnceLoaded } from "@/ui/once-loaded";
import { Row } from "@/ui/row";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import { useIsLaptop } from "@/ui/theme";
import { type Product, sectionsOf, useChangeMenu, useMenu } from "./menu";

const TITLE = "Edit many";
const CELL_WIDTH = 104;
const COLUMNS = [
  { value: "price", label: "Price" },
  { value: "cost", label: "Cost" },
  { value: "batchSize", label: "Batch size" },
  { value: "minimum", label: "Minimum" },
  { value: "shelfLifeDays", label: "Shelf life" },
] as const;
type MenuColumn = (typeof COLUMNS)[number];

export function EditManyScreen(): ReactNode {
  return (
    <OnceLoaded title={TITLE} back="/menu" query={useMenu()}>
      {({ products }) => <MenuTable menu={products} />}
    </OnceLoaded>
  );
}

/** A laptop shows every column, and a phone the one that is chosen. */
function MenuTable({ menu }: { menu: Product[] }): ReactNode {
  const products = menu.filter(({ retired }) => !retired);
  const form = useForm(
    menuChangesSchema,
    menuChangesSchema.cast({ products }, { stripUnknown: true }),
  );
  const change = useChangeMenu();
  const [chosen, setChosen] = useState<MenuColumn["value"]>("cost");
  const isLaptop = useIsLaptop();
  const errors = form.formState.errors.products;
  const hasError = (column: MenuColumn): boolean =>
    products.some((_, index) => errors?.[index]?.[column.value]);
  // A phone turns to a column with an error, and stays there while it is typed over.
  const failing = COLUMNS.filter(hasError).map(({ value }) => value);
  if (failing[0] && !failing.includes(chosen)) setChosen(failing[0]);
  const columns = COLUMNS.filter(({ value }) => isLaptop || value === chosen);

  function save(typed: MenuChanges): Promise<unknown> {
    const changed = typed.products.flatMap((row, index) => {
      const cells = COLUMNS.filter(({ value }) => row[value] !== products[index]?.[value]);
      const values = Object.fromEntries(cells.map(({ value }) => [value, row[value]]));
      return cells.length > 0 ? { id: row.id, ...values } : [];
    });
    return change.submit({ products: changed });
  }

  const titles = (
    <Inline>
      {columns.map(({ label }) => (
        <Text key={label} variant="label" tone="muted" align="right" style={{ width: CELL_WIDTH }}>
          {label}
        </Text>
      ))}
    </Inline>
  );
  return (
    <FormScreen title={TITLE} back="/menu" width="wide" form={form} onSubmit={save}>
      {!isLaptop && (
        <Field label="Edit">
          <Select label="Edit" options={COLUMNS} value={chosen} onChange={setChosen} />
        </Field>
      )}
      {sectionsOf(products).map((section) => (
        <Section key={section} title={section} aside={titles}>
          {products.map(
            ({ id, name, section: own }, index) =>
              own === section && (
                <Row
                  key={id}
                  title={name}
                  value={
                    <Inline align="flex-start">
                      {columns.map((column) => (
                        <Cell key={column.value} {...{ form, index, column, name }} />
                      ))}
                    </Inline>
                  }
                />
              ),
          )}
        </Section>
      ))}
    </FormScreen>
  );
}

interface CellProps {
  form: FormOf<MenuChanges>;
  index: number;
  column: MenuColumn;
  name: string;
}

function Cell({ form, index, column, name }: CellProps): ReactNode {
  const { currency } = useStore();
  const { field, fieldState } = useController({
    control: form.control,
    name: `products.${index}.${column.value}`,
  });
  const { value, onChange, onBlur, ref } = field;
  const input = {
    value,
    onChange,
    onBlur,
    ref,
    label: `${column.label} of ${name}`,
    invalid: fieldState.invalid,
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(`products.${index + 1}.${column.value}`),
    style: { textAlign: "right" },
  } as const;
  const isMoney = column.value === "price" || column.value === "cost";
  return (
    <Column gap="xs" style={{ width: CELL_WIDTH }}>
      {isMoney ? <MoneyInput {...input} currency={currency} /> : <NumberInput {...input} />}
      {fieldState.error && (
        <View role="alert">
          <Text variant="caption" tone="accent">
            {fieldState.error.message}
          </Text>
        </View>
      )}
    </Column>
  );
}
