import { parseDate, parseTime } from "../cells/moments.ts";
import { isWeekdayName } from "../cells/month-names.ts";
import { tidyText, wordKey } from "../cells/names.ts";
import { numberReadings } from "../cells/numbers.ts";
import type { Row } from "../table/sheet.ts";
import { ASIDE_WORDS, LONE_ASIDE_WORDS } from "./column-names.ts";

/** What a column's first values look like. Names decide its role; this only checks and asks. */
export class ColumnProfile {
  readonly column: number;
  /** Its header, or `Column 3` where that is empty or taken. */
  readonly label: string;
  readonly isNamed: boolean;
  readonly values: string[];

  constructor(column: number, header: string[], sample: Row[]) {
    const name = tidyText(header[column] ?? "").slice(0, 200);
    const isFirst = header.findIndex((cell) => cell === header[column]) === column;
    this.column = column;
    this.isNamed = name !== "";
    this.label = name && isFirst ? name : `Column ${column + 1}`;
    this.values = sample.map(({ cells }) => cells[column]?.trim() ?? "").filter(Boolean);
  }

  private mostly(test: (value: string) => unknown): boolean {
    const values = this.values.slice(0, 30).filter((value) => value !== "-");
    return values.length > 0 && values.filter(test).length >= values.length / 2;
  }

  get holdsDates(): boolean {
    return this.mostly(parseDate);
  }

  get holdsTimes(): boolean {
    return this.mostly((value) => parseTime(value)?.seconds);
  }

  /** A date with 00:00 after it, as databases export, has no time. */
  get hasClock(): boolean {
    return this.values.some((value) => parseTime(value)?.seconds);
  }

  get holdsNumbers(): boolean {
    return this.mostly(numberReadings);
  }

  get holdsWords(): boolean {
    return this.mostly((value) => !numberReadings(value) && !isWeekdayName(value));
  }

  /** Whole numbers without a currency sign. */
  get holdsCounts(): boolean {
    const numbers = this.values.filter(numberReadings);
    return this.holdsNumbers && numbers.every((value) => /^-?\d+([.,]0)?$/.test(value));
  }

  /** Numbers that only rise or only fall, as those of rows and receipts do. */
  get isSerial(): boolean {
    const numbers = this.values.map(Number);
    const steps = numbers
      .slice(1)
      .map((number, index) => Math.sign(number - (numbers[index] ?? 0)));
    return (
      steps.length > 5 && new Set(numbers).size > 2 && !(steps.includes(1) && steps.includes(-1))
    );
  }

  /** Named as something that is neither an item nor a quantity, such as `Week` or `Customer ID`. */
  get isAside(): boolean {
    const words = (this.label.match(/\p{Lu}+(?!\p{Ll})|\p{Lu}?[^\P{L}\p{Lu}]+/gu) ?? []).map(
      wordKey,
    );
    return (
      !this.isNamed ||
      words.some((word) => ASIDE_WORDS.has(word) || word.endsWith("nummer")) ||
      (words.length > 0 && words.every((word) => LONE_ASIDE_WORDS.has(word)))
    );
  }
}
