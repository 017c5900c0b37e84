import { type Stance, STANCE_NAMES, STANCES } from "@daybake/core/stances";
import type { ReactNode } from "react";
import { useWholeMoney } from "@/features/insights/period-figures";
import { Options } from "@/ui/choice";
import { formatDayRange, formatNumber, formatPercent } from "@/ui/format";
import { Notice } from "@/ui/notice";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Table } from "@/ui/table";
import { type Stances, useSetStance, useStances } from "./scorecard";

const MEANINGS: Record<Stance, string> = {
  "less-waste": "Lean shelves. More things sell out before closing.",
  balanced: "Weighs a leftover against a customer turned away.",
  "fewer-sell-outs": "Full shelves until closing. More is thrown away.",
};
const OPTIONS = STANCES.map((value) => ({
  value,
  label: STANCE_NAMES[value],
  detail: MEANINGS[value],
}));

export function StanceScreen(): ReactNode {
  const query = useStances();
  const save = useSetStance();
  return (
    <Screen title="Waste or sell-outs" back="/account" query={query}>
      <QueryView query={query}>
        {({ stance, past }) => (
          <>
            <Section
              title="For the whole store"
              note="A product can have a setting of its own, in the menu."
            >
              <Options
                label="Waste or sell-outs"
                options={OPTIONS}
                value={stance}
                disabled={save.busy}
                onChange={save.run}
              />
            </Section>
            {past ? (
              <WouldHaveMeant past={past} />
            ) : (
              <Notice message="After a week of sales, this shows what each choice would have meant for your store." />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function WouldHaveMeant({ past }: { past: NonNullable<Stances["past"]> }): ReactNode {
  const money = useWholeMoney();
  const name = {
    title: "Choice",
    width: 1.2,
    cell: ({ stance }: { stance: Stance }) => STANCE_NAMES[stance],
  };
  const rows = { items: past.stances, keyOf: ({ stance }: { stance: Stance }) => stance };
  return (
    <>
      {past.stances.some(({ wastePercent }) => wastePercent !== null) && (
        <Section
          title="Your sales"
          aside={formatDayRange(past, { withYear: true })}
          note="Each day planned again with only what was known that morning. Leftovers are at cost and missed sales at full price, though many customers take something else."
        >
          <Table
            label="What each choice would have meant"
            {...rows}
            columns={[
              name,
              {
                title: "Waste",
                width: 0.8,
                cell: ({ wastePercent }) => formatPercent(wastePercent),
              },
              { title: "Left over", cell: ({ leftoverCost }) => money(leftoverCost) },
              { title: "Missed", cell: ({ missedSales }) => money(missedSales) },
            ]}
          />
        </Section>
      )}
      <Section title="On an average day">
        <Table
          label="Units on an average day"
          {...rows}
          columns={[
            name,
            { title: "Thrown away", cell: ({ discardedADay }) => formatNumber(discardedADay) },
            { title: "Too few", cell: ({ missedADay }) => formatNumber(missedADay) },
          ]}
        />
      </Section>
    </>
  );
}
