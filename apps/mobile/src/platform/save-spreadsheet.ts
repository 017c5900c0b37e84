import { saveDocument } from "./save-document";

/** Hands the user the CSV file that a call answers with. */
export async function saveSpreadsheet(
  name: string,
  call: Promise<{ arrayBuffer: () => Promise<ArrayBuffer> }>,
): Promise<void> {
  const content = await (await call).arrayBuffer();
  await saveDocument({ name: `${name}.csv`, mimeType: "text/csv", content });
}
