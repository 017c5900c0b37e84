/** Node's readline also ends a line at two separators that JSON allows inside a string. */
export function jsonLine(json: string): string {
  return `${json.replaceAll("\u2028", "\\u2028").replaceAll("\u2029", "\\u2029")}\n`;
}
