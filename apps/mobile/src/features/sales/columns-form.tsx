import {
  type ColumnRole,
  type FileAnswers,
  type FileColumns,
  type FileShape,
  NO_COLUMN,
} from "@daybake/core/till-files";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/button";
import { type Option, Options } from "@/ui/choice";
import { Field } from "@/ui/form/field";
import { Section } from "@/ui/section";
import { Select } from "@/ui/select";
import { FirstRows } from "./first-rows";

export const ROLE_NAMES: Record<ColumnRole, string> = {
  date: "Date",
  time: "Time",
  item: "Item",
  quantity: "Quantity",
  total: "Line total",
  unitPrice: "Price of one",
  category: "Category",
  location: "Location",
};

const SHAPES: Option<FileShape>[] = [
  { value: "lines", label: "A row for each item sold", detail: "Single sales, or daily totals" },
  { value: "item-columns", label: "A column for each item", detail: "Days run down the side" },
  { value: "date-columns", label: "A column for each day", detail: "Items run down the side" },
];

/** In a grid, the other columns are the items or the days themselves. */
const GRID_ROLES: Partial<Record<FileShape, ColumnRole[]>> = {
  "item-columns": ["date"],
  "date-columns": ["item"],
};

/** A line's revenue comes from one column. */
const RIVALS: Partial<Record<ColumnRole, ColumnRole>> = { total: "unitPrice", unitPrice: "total" };

interface ColumnsFormProps {
  file: FileColumns;
  /** The ones to ask about. */
  roles: readonly ColumnRole[];
  onAnswer: (answers: FileAnswers) => unknown;
  busy: boolean;
}

/** Answers only what the user has chosen, and leaves the rest to be found by name. */
export function ColumnsForm({ file, roles, onAnswer, busy }: ColumnsFormProps): ReactNode {
  const [shape, setShape] = useState<FileShape>();
  const [chosen, setChosen] = useState<FileColumns["columns"]>({});
  const gridRoles = GRID_ROLES[shape ?? file.shape];
  const { header, rows } = file.firstRows;
  const options = header.map((name, column) => {
    const cells = rows.flatMap((row) => row[column] || []);
    return { value: name, label: name, detail: cells.slice(0, 3).join(" · ") };
  });

  function choose(role: ColumnRole, name: string): void {
    const rival = name === NO_COLUMN ? undefined : RIVALS[role];
    setChosen({ ...chosen, [role]: name, ...(rival && { [rival]: NO_COLUMN }) });
  }

  function changeShape(next: FileShape): void {
    setShape(next);
    setChosen({});
  }

  return (
    <>
      <Section title="The first rows">
        <FirstRows {...file.firstRows} />
      </Section>
      <Section title="This file has">
        <Options
          label="This file has"
          options={SHAPES}
          value={shape ?? file.shape}
          onChange={changeShape}
        />
      </Section>
      <Section title="Which column is which" note="Remembered for the next such file." spaced>
        {(gridRoles ?? roles).map((role) => (
          <Field key={role} label={ROLE_NAMES[role]}>
            <Select
              label={ROLE_NAMES[role]}
              options={[...options, { value: NO_COLUMN, label: "No such column" }]}
              value={chosen[role] ?? file.columns[role]}
              onChange={(name) => choose(role, name)}
            />
          </Field>
        ))}
      </Section>
      <Button
        label="Continue"
        writes
        busy={busy}
        onPress={() => onAnswer({ shape, columns: chosen })}
      />
    </>
  );
}
