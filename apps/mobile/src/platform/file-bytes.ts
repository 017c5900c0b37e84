import { File } from "expo-file-system";

export function bytesAt(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}
