import { type Opening, unitsLeft } from "./stock.ts";

export interface Count {
  discarded: number;
  kept: number;
}

export interface Shelf extends Pick<Opening, "carriedIn" | "onLastDay"> {
  made: number;
  /** Walk-in units that the till reported. Null where it has not. */
  sold: number | null;
  soldOut: boolean;
  shelfLifeDays: number;
}

/** What a closing count starts from: the units that should be left, kept if still good tomorrow. */
export function expectedCount(shelf: Shelf): Count {
  const { made, carriedIn, onLastDay, sold, soldOut, shelfLifeDays } = shelf;
  const left = soldOut || sold === null ? 0 : unitsLeft({ made, carriedIn, sold });
  const kept = shelfLifeDays > 1 ? Math.min(left, made + carriedIn - onLastDay) : 0;
  return { discarded: left - kept, kept };
}
