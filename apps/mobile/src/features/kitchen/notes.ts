import type { DayView } from "./kitchen-view";
import type { WorkDay } from "./use-kitchen";

/** The server's notes, with those that this tablet has since written or taken back. */
export function notesOf(day: WorkDay, tabletName: string): DayView["notes"] {
  const saved = day.notes.filter((note) => day.noteChanges.get(note.id)?.text !== "");
  const unsent = [...day.noteChanges]
    .filter(([id, { text }]) => text !== "" && !day.notes.some((note) => note.id === id))
    .map(([id, { text }]) => ({ id, text, author: tabletName, fromKitchen: true }));
  return [...saved, ...unsent];
}
