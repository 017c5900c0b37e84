// The parts of a sale that every shape of file has: when, what and how many.
import type { Day } from "@daybake/core/days";
import { memo } from "../cells/memo.ts";
import { tidyText } from "../cells/names.ts";
import { zoneLabelled, zoneMover } from "../cells/zone-labels.ts";
import type { Layout } from "../layout/layout.ts";
import { MAX_ITEM_NAME, MAX_QUANTITY, type SaleLine } from "../sale-line.ts";
import { quoted, type Spelling, Unreadable } from "./spelling.ts";

export interface RowContext {
  layout: Layout;
  spelling: Spelling;
  /** The store's. Without one, times stay as the file has them. */
  zone: string | undefined;
  /** A later date is a slip of the keyboard or of the date order. */
  latest: Day | undefined;
  emit: (line: SaleLine) => void;
  /** Something that a person should know about how the file was read. Said once. */
  note: (text: string) => void;
}

/** `read` emits a row's lines only once all of the row has been read. */
export interface RowReader {
  read: (cells: string[]) => void;
  end?: () => void;
}

type When = Pick<SaleLine, "date" | "seconds">;

export function cellAt(cells: string[], column: number | undefined): string {
  return column === undefined ? "" : (cells[column] ?? "");
}

export function whenReader(context: RowContext): (dateCell: string, cells: string[]) => When {
  const { layout, spelling, zone, latest, note } = context;
  const move = zone === undefined ? undefined : zoneMover(zone);

  return (dateCell, cells) => {
    const readings = spelling.date(dateCell);
    if (!readings) {
      const isEmpty = dateCell.trim() === "";
      throw new Unreadable(isEmpty ? "It has no date." : `${quoted(dateCell)} is not a date.`);
    }
    const date = spelling.day(readings, dateCell);
    if (latest && date > latest) throw new Unreadable(`Its date, ${date}, is in the future.`);

    let clock = layout.datesHaveClock || readings.clock?.seconds ? readings.clock : null;
    const timeCell = cellAt(cells, layout.columns.time);
    if (timeCell !== "" && !clock?.zone) {
      const time = spelling.time(timeCell);
      if (!time && timeCell.trim() !== "" && !spelling.date(timeCell)) {
        throw new Unreadable(`${quoted(timeCell)} is not a time.`);
      }
      clock = time ?? clock;
    }
    if (!clock) return { date, seconds: null };

    const moment = { date, seconds: clock.seconds };
    const label = move ? (clock.zone ?? cellAt(cells, layout.columns.zone)) : "";
    if (!move || label === "") return moment;
    const from = zoneLabelled(label);
    if (from !== null) return move(moment, from);
    note(`The time zone ${quoted(label)} is not known, so its times were taken as the store's.`);
    return moment;
  };
}

export function nameReader({ note }: RowContext): (cell: string) => string {
  return memo((cell) => {
    const name = tidyText(cell);
    if (name.includes("\ufffd")) {
      note(`A letter of ${quoted(name)} is unreadable. Save the file as UTF-8 to keep it.`);
    }
    if (name.length <= MAX_ITEM_NAME) return name;
    throw new Unreadable(`A name has more than ${MAX_ITEM_NAME} characters.`);
  });
}

export function readQuantity(spelling: Spelling, cell: string): number | null {
  const quantity = cell === "" ? null : spelling.number(cell, "quantity");
  if (quantity === null || Math.abs(quantity) <= MAX_QUANTITY) return quantity;
  throw new Unreadable(`The quantity ${quoted(cell)} is too large to be a sale.`);
}
