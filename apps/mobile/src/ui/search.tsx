import { type ReactNode, useState } from "react";
import { Input } from "./input";

const SEARCH_FROM = 12;

/** Without case or accents, so that "creme" finds "Crème". */
function plain(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .trim()
    .toLowerCase();
}

/** A search box once a list is long, and the items that match it. */
export function useSearch<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): { found: Item[]; input: ReactNode } {
  const [search, setSearch] = useState("");
  const sought = plain(search);
  return {
    found: items.filter((item) => !sought || plain(textOf(item)).includes(sought)),
    input: (items.length >= SEARCH_FROM || search !== "") && (
      <Input
        label="Search"
        placeholder="Search"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
    ),
  };
}
