import { destination, type Logger, pino } from "pino";

export type Log = Logger;

const STANDARD_ERROR = 2;

/** One JSON object a line. Standard output is left to a command's result. */
export function createLog(level: string): Log {
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime }, destination(STANDARD_ERROR));
}
