export async function bytesAt(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}
