import type { ReactNode } from "react";
import { type FieldValues, type Path, useController } from "react-hook-form";
import { Chips } from "@/ui/choice";
import { TextField } from "@/ui/form/fields";
import type { FormOf } from "@/ui/form/use-form";
import { Column } from "@/ui/layout";
import { type Product, sectionsOf } from "./menu";

interface SectionFieldProps<Values extends FieldValues> {
  form: FormOf<Values>;
  name: Path<Values>;
  products: Product[];
}

/** Type a new section, or tap one that the menu has. */
export function SectionField<Values extends FieldValues>({
  form,
  name,
  products,
}: SectionFieldProps<Values>): ReactNode {
  const { field } = useController({ control: form.control, name });
  const options = sectionsOf(products).map((value) => ({ value, label: value }));
  return (
    <Column gap="sm">
      <TextField form={form} name={name} label="Section" placeholder="Such as Bread" />
      <Chips<string>
        label="Existing sections"
        options={options}
        value={[field.value]}
        onChange={(chosen) => field.onChange(chosen.find((each) => each !== field.value) ?? "")}
      />
    </Column>
  );
}
