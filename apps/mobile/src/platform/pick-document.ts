import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { PickedDocument } from "./documents";

/** `null` if the user cancels. */
export async function pickDocument(mimeTypes: string[] = ["*/*"]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, bytes: () => file.bytes() };
}
