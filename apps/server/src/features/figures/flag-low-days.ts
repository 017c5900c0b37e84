import { type DayRange, weekdayOf } from "@daybake/core/days";
import { isLowDay, usualSales } from "@daybake/core/figures";
import type { Money } from "@daybake/core/money";
import { sql } from "kysely";
import type { Services } from "../../platform/services.ts";

/** Sets each day's usual sales and closed check within a range. People's answers stay. */
export async function flagLowDays(
  { db }: Services,
  storeId: string,
  { from, to }: DayRange,
): Promise<void> {
  const days = await db
    .selectFrom("dayStats as day")
    .leftJoin("closures", (join) =>
      join.onRef("closures.storeId", "=", "day.storeId").onRef("closures.date", "=", "day.date"),
    )
    .select(["day.date", "salesTotal", "closedCheck", "closures.kind as closure"])
    .where("day.storeId", "=", storeId)
    .where("day.date", "<=", to)
    .orderBy("day.date")
    .execute();

  const earlier = Array.from({ length: 7 }, (): Money[] => []);
  const checked = days.flatMap(({ date, salesTotal, closedCheck, closure }) => {
    const sameWeekdays = earlier[weekdayOf(date)] ?? [];
    const usual = usualSales(sameWeekdays);
    if (salesTotal && salesTotal > 0 && !closure) sameWeekdays.push(salesTotal);
    const answered = closure ? ["closed", "partial"].includes(closedCheck) : closedCheck === "open";
    const unanswered = !closure && isLowDay(salesTotal, usual) ? "asked" : "none";
    return date < from ? [] : { date, usual, state: answered ? closedCheck : unanswered };
  });

  await sql`
    update day_stats set usual_sales = usual, closed_check = state
    from json_to_recordset(${JSON.stringify(checked)}::text::json) as checked (date date, usual bigint, state text)
    where store_id = ${storeId} and day_stats.date = checked.date`.execute(db);
}
