import type { Day } from "@daybake/core/days";
import { todayAt } from "../../platform/clock.ts";
import type { Services } from "../../platform/services.ts";
import { refreshStore } from "../changes/refresh.ts";
import { storesOf } from "../stores/user-stores.ts";
import type { Paper } from "./paper.ts";
import { inSections, readSheets, type Sheet } from "./read-sheet.ts";

export interface CombinedLine {
  section: string;
  name: string;
  unit: string;
  quantity: number;
  /** Each store's part, orders included. */
  shares: { storeId: string; storeName: string; quantity: number }[];
}

export interface CombinedSheet {
  date: Day;
  stores: { id: string; name: string; status: Sheet["status"] }[];
  sections: { name: string; lines: CombinedLine[] }[];
}

/** Each of a user's stores on its own today. */
export async function todayInAllStores(services: Services, userId: string) {
  const stores = await storesOf(services, userId);
  const asked = stores.map((store) => ({ store, date: todayAt(store, services.clock) }));
  return (await readSheets(services, asked)).map(({ store: { id, name }, sheet }) => {
    const { date, status, hours, readyAt, progress } = sheet;
    return { id, name, date, status, hours, readyAt, progress, hasUpdate: sheet.update.length > 0 };
  });
}

/** One day in all of a user's stores. Products that share a name and a unit are added up. */
export async function combinedSheet(
  services: Services,
  userId: string,
  date: Day,
): Promise<CombinedSheet> {
  const stores = await storesOf(services, userId);
  for (const store of stores) await refreshStore(services, store.id);
  const sheets = await readSheets(
    services,
    stores.map((store) => ({ store, date })),
  );

  const combined = new Map<string, CombinedLine>();
  for (const { store, sheet } of sheets) {
    for (const section of sheet.sections) {
      for (const { name, unit, quantity } of section.lines) {
        if (quantity === 0) continue;
        const key = JSON.stringify([name, unit]).toLowerCase();
        const line = combined.get(key) ?? {
          section: section.name,
          name,
          unit,
          quantity: 0,
          shares: [],
        };
        const share = line.shares.at(-1);
        if (share?.storeId === store.id) share.quantity += quantity;
        else line.shares.push({ storeId: store.id, storeName: store.name, quantity });
        line.quantity += quantity;
        combined.set(key, line);
      }
    }
  }
  return {
    date,
    stores: sheets.map(({ store: { id, name }, sheet }) => ({ id, name, status: sheet.status })),
    sections: inSections([...combined.values()]),
  };
}

export function combinedPaper({ date, stores, sections }: CombinedSheet): Paper {
  const states = { closed: " (closed)", none: " (no sheet)", draft: " (draft)", ready: "" };
  return {
    title: "All stores",
    date,
    facts: stores.map(({ name, status }) => name + states[status]),
    sections: sections.map(({ name, lines }) => ({
      name,
      lines: lines.map((line) => {
        const shares = line.shares.map((share) => `${share.storeName} ${share.quantity}`);
        return { ...line, note: shares.join(" · ") };
      }),
    })),
  };
}
