import { stripVTControlCharacters } from "node:util";

/** Text as it should be shown and stored: composed, on one line, with single spaces. */
export function tidyText(text: string): string {
  return stripVTControlCharacters(text)
    .toWellFormed()
    .normalize("NFC")
    .replace(/[\u200b\ufeff\u00ad]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/**
 * Equal for two spellings of one item's name, such as `matcha  latte` and `Matcha Latte`. Letter
 * case is folded further than by any database's `lower`, for the sake of `İ`, `ı`, `ß` and `ς`.
 */
export function itemKey(name: string): string {
  return tidyText(name)
    .replace(/[‘’´`]/g, "'")
    .replace(/[“”„]/g, '"')
    .normalize("NFKC")
    .replace(/[‐-―]/g, "-")
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll("i\u0307", "i")
    .replace(/(?<=\p{L})\.(?=$| \()/u, "");
}

/** Only a keyword's letters and digits, so that `Unit price` is `unit_price` and `UnitPrice`. */
export function wordKey(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Lists of names are written as running text, to keep them short. */
export function nameList(text: string): string[] {
  return text.split(",").map((name) => name.trim());
}

export function wordSet(text: string): Set<string> {
  return new Set(nameList(text).map(wordKey));
}
