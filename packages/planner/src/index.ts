// The input, and who decides what: store.ts. Sheets: planDays. Scorecards: replay.
export { type Demand, likelyRange } from "./demand.ts";
export { hintFactor } from "./hints.ts";
export { evenPace, paceOf, shareBefore, shareWithin, tradePassed } from "./pace.ts";
export type { Hours, Pace } from "./pace.ts";
export { type DayPlan, type ItemPlan, planDays } from "./plan.ts";
export { ASSUMED_COST_SHARE, chooseQuantity, MARGIN_LOST } from "./quantity.ts";
export { termsForServiceLevel } from "./quantity.ts";
export type { Reason, ReasonKind } from "./reasons.ts";
export { type ItemReplay, replay, type Walker, walkForward } from "./replay.ts";
export { looksSoldOut, missedUnits, type SellOut } from "./sell-outs.ts";
export type { CalendarDay, Direction, Hint, Item, LocalEvent } from "./store.ts";
export type { Store, Terms } from "./store.ts";
