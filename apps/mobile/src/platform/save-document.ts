import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { DownloadedDocument } from "./documents";

/** Opens the share sheet, from which it can be saved or sent. A browser downloads it. */
export async function saveDocument({ name, mimeType, content }: DownloadedDocument): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[/\\:]/g, "-"));
  file.create({ overwrite: true });
  await file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}
