import * as yup from "yup";
import { choice } from "./fields.ts";

/** Which a store would rather risk: leftovers, or selling out. */
export const STANCES = ["less-waste", "balanced", "fewer-sell-outs"] as const;
export type Stance = (typeof STANCES)[number];

export const STANCE_NAMES: Record<Stance, string> = {
  "less-waste": "Less waste",
  balanced: "Balanced",
  "fewer-sell-outs": "Fewer sell-outs",
};

export const stanceSchema = yup.object({ stance: choice("Stance", STANCES).required() });
