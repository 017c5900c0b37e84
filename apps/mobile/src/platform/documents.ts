export interface PickedDocument {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  bytes: () => Promise<Uint8Array<ArrayBuffer>>;
}

export interface DownloadedDocument {
  name: string;
  mimeType: string;
  /** Bytes keep a CSV's byte-order mark, which `response.text()` drops. */
  content: ArrayBuffer;
}
