import type { DownloadedDocument } from "./documents";

const TIME_TO_START_MS = 60_000;

export async function saveDocument({ name, mimeType, content }: DownloadedDocument): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), TIME_TO_START_MS);
}
