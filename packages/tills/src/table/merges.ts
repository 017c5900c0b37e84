import { setImmediate as nextTurn } from "node:timers/promises";
import type { Part } from "./zip.ts";

const MERGE = /<(?:\w+:)?mergeCell ref="([A-Z]+\d+):[A-Z]+(\d+)"/g;
const LONGEST_TAG = 64;

/**
 * The last row of each merged cell, by its first cell's reference. They are listed after the rows,
 * and searching the text for them is far quicker than parsing it twice.
 */
export async function mergedDownTo(part: Part): Promise<Map<string, number>> {
  const lastRows = new Map<string, number>();
  let tail = "";
  for await (const chunk of part.chunks()) {
    const text = tail + chunk.toString("latin1");
    if (text.includes("mergeCell")) {
      for (const [, first = "", last] of text.matchAll(MERGE)) lastRows.set(first, Number(last));
    }
    tail = text.slice(-LONGEST_TAG);
    await nextTurn();
  }
  return lastRows;
}
