// The input, and who decides what: store.ts. Sheets: planDays. Scorecards: replay.
export { type Demand, likelyRange } from "./demand.ts";
export { evenPace, paceOf, shareBefore, shareWithin, tradePassed } from "./pace.ts";
export type { Hours, Pace } from "./pace.ts";
export { type DayPlan, type ItemPlan, planDays } from "./plan.ts";
export { ASSUMED_COST_SHARE, chooseQuantity, termsForServiceLevel } from "./quantity.ts";
export type { Reason, ReasonKind } from "./reasons.ts";
export { type ItemReplay, replay, walkForward } from "./replay.ts";
export { looksSoldOut, missedUnits } from "./sell-outs.ts";
export type { CalendarDay, Item, Store, Terms } from "./store.ts";
