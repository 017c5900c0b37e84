// What Daybake may have to ask about a till's file, and the answers that it takes.
import * as yup from "yup";
import { choice, text } from "./fields.ts";
import { Refusal } from "./refusal.ts";

/** Of a file as it is sent, and of all that a packed file unpacks to. */
export const MAX_TILL_FILE_BYTES = 200 * 1024 * 1024;
export const TILL_FILE_TOO_LARGE =
  "This file is over the limit of 200 MB, unpacked. Export a shorter period at a time.";

/** The columns that a person can point out. `total` is the line's, after discounts. */
export const COLUMN_ROLES = [
  "date",
  "time",
  "item",
  "quantity",
  "total",
  "unitPrice",
  "category",
  "location",
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** A row per sale or daily total; a row per day and a column per item; or the other way round. */
const FILE_SHAPES = ["lines", "item-columns", "date-columns"] as const;
export type FileShape = (typeof FILE_SHAPES)[number];

const DATE_ORDERS = ["day-first", "month-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const DECIMAL_MARKS = ["point", "comma"] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** As a column: the file has none for this role. */
export const NO_COLUMN = "none";
/** As the location: every location in the file belongs to this store. */
export const ALL_LOCATIONS = "all";

const column = (role: string) => text(`The ${role} column`, 200);

export const fileAnswers = yup.object({
  shape: choice("Shape", FILE_SHAPES),
  columns: yup
    .object({
      date: column("date"),
      time: column("time"),
      item: column("item"),
      quantity: column("quantity"),
      total: column("total"),
      unitPrice: column("unit price"),
      category: column("category"),
      location: column("location"),
    })
    .optional()
    .default(undefined),
  dateOrder: choice("Date order", DATE_ORDERS),
  decimalMark: choice("Decimal mark", DECIMAL_MARKS),
  location: text("Location", 200),
  sheet: text("Sheet", 200),
});

/** Columns are named as in `firstRows.header`. */
export interface FileAnswers {
  shape?: FileShape;
  columns?: Partial<Record<ColumnRole, string>>;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  location?: string;
  sheet?: string;
}

export function mergeAnswers(earlier: FileAnswers = {}, later: FileAnswers = {}): FileAnswers {
  const given = <Fields extends object>(fields: Fields | undefined): Partial<Fields> => {
    const entries = Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);
    return Object.fromEntries(entries) as Partial<Fields>;
  };
  const columns = { ...given(earlier.columns), ...given(later.columns) };
  const merged = { ...given(earlier), ...given(later) };
  return Object.keys(columns).length > 0 ? { ...merged, columns } : merged;
}

/** What was recognised in a file, beside what a person needs to check it. */
export interface FileColumns {
  shape: FileShape;
  /** The header of the column that each role is read from. */
  columns: Partial<Record<ColumnRole, string>>;
  /** For showing only: they may name customers. */
  firstRows: { header: string[]; rows: string[][] };
}

/** Each kind is answered by the field of `FileAnswers` with its name. */
export type FileQuestion = { message: string } & (
  | ({
      kind: "columns";
      unclear: ColumnRole[];
    } & FileColumns)
  | { kind: "dateOrder"; line: number; value: string }
  | { kind: "decimalMark"; line: number; value: string }
  | { kind: "location"; locations: string[] }
);

/** A file that cannot be read until a person answers. Where nobody can, it is a plain refusal. */
export class FileNeedsAnswer extends Refusal {
  readonly question: FileQuestion;

  constructor(question: FileQuestion) {
    super("invalid", question.message);
    this.question = question;
  }
}
