import { ALL_LOCATIONS, FileNeedsAnswer } from "@daybake/core/till-files";
import { memo } from "../cells/memo.ts";
import { itemKey, tidyText } from "../cells/names.ts";

const MAX_LISTED = 100;

/** Lets through the rows of the chosen location, and asks where a file has several. */
export class Locations {
  private readonly asked: string | undefined;
  private readonly chosen: string | undefined;
  private readonly names = new Map<string, string>();
  /** Rows of other locations. */
  leftOut = 0;

  private readonly keyOf = memo((cell) => {
    const key = itemKey(cell);
    if (
      key !== "" &&
      !this.names.has(key) &&
      (this.names.size < MAX_LISTED || key === this.chosen)
    ) {
      this.names.set(key, tidyText(cell).slice(0, 200));
    }
    return key;
  });

  constructor(chosen: string | undefined) {
    this.asked = chosen;
    this.chosen = chosen ? itemKey(chosen) : undefined;
  }

  admits(cell: string): boolean {
    const key = this.keyOf(cell);
    if (this.chosen === undefined || this.chosen === ALL_LOCATIONS || key === this.chosen)
      return true;
    this.leftOut++;
    return false;
  }

  /** Where a file has several and all of them were let through. */
  get addedTogether(): string[] {
    return this.chosen === ALL_LOCATIONS && this.names.size > 1 ? [...this.names.values()] : [];
  }

  /** Call once every row has been seen. Rows that name no location are not one of their own. */
  check(): void {
    const locations = [...this.names.values()];
    const isSettled = this.chosen ? this.names.has(this.chosen) : locations.length < 2;
    if (isSettled || this.chosen === ALL_LOCATIONS || locations.length + this.leftOut === 0) return;
    const cause = this.asked ? `no sales for "${this.asked}"` : "sales of several locations";
    const message = `This file has ${cause}. Its locations are: ${locations.join(", ") || "none"}.`;
    throw new FileNeedsAnswer({ kind: "location", message, locations });
  }
}
