import { destination, type Logger, pino } from "pino";

export type Log = Logger;

const STANDARD_ERROR = 2;

/** One JSON object a line. Standard output is left to a command's result. */
export function createLog(level: string): Log {
  // With the log on a full disk, an unheard error would end the process.
  const stream = destination(STANDARD_ERROR).on("error", () => {});
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime }, stream);
}
