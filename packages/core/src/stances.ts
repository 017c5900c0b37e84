/** Which a store would rather risk: leftovers, or selling out. */
export const STANCES = ["less-waste", "balanced", "fewer-sell-outs"] as const;
export type Stance = (typeof STANCES)[number];
