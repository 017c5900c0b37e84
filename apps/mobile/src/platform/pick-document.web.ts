import { getDocumentAsync } from "expo-document-picker";
import type { PickedDocument } from "./documents";

export async function pickDocument(mimeTypes: string[] = ["*/*"]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
