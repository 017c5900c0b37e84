import { setImmediate as nextTurn } from "node:timers/promises";
import { SaxesParser } from "saxes";
import { damaged, type Part } from "./zip.ts";

export interface XmlListener {
  open?: (tag: string, attributes: Record<string, string>) => void;
  text?: (text: string) => void;
  close?: (tag: string) => void;
}

/** Feeds a part to the listener, without namespace prefixes, and yields the share read so far. */
export async function* streamXml(part: Part, listener: XmlListener): AsyncGenerator<number> {
  const local = (name: string): string => name.slice(name.indexOf(":") + 1);
  const parser = new SaxesParser({ position: false, xmlns: false });
  parser.on("opentag", (tag) => listener.open?.(local(tag.name), tag.attributes));
  parser.on("text", (text) => listener.text?.(text));
  parser.on("cdata", (text) => listener.text?.(text));
  parser.on("closetag", (tag) => listener.close?.(local(tag.name)));
  parser.on("error", () => {
    throw damaged();
  });

  const decoder = new TextDecoder();
  let read = 0;
  for await (const chunk of part.chunks()) {
    parser.write(decoder.decode(chunk, { stream: true }));
    read += chunk.length;
    yield read / part.size;
    await nextTurn();
  }
  parser.close();
}

export async function readXml(part: Part | undefined, listener: XmlListener): Promise<void> {
  if (part) await Array.fromAsync(streamXml(part, listener));
}
