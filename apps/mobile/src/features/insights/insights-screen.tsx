import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { ClosedCheckBanner } from "@/features/calendar/closed-check-banner";
import { UpgradeNote, useHasPlus } from "@/features/stores/plus-gate";
import { useStore } from "@/features/stores/use-store";
import { Button } from "@/ui/button";
import { formatDay, formatDayRange, formatPercent } from "@/ui/format";
import { Column, Split } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { type Insights, useInsights } from "./insights";
import { LookCloser } from "./look-closer";
import { PeriodFigures, PeriodTable, useWholeMoney } from "./period-figures";
import { TrendGraph } from "./trend-graph";

const SELL_OUTS_AT_FIRST = 5;

export function InsightsScreen(): ReactNode {
  if (useHasPlus()) return <PlusInsights />;
  return (
    <Screen title="Insights">
      <ClosedCheckBanner />
      <UpgradeNote feature="Insights" />
    </Screen>
  );
}

function PlusInsights(): ReactNode {
  const query = useInsights();
  return (
    <Screen title="Insights" subtitle={useStore().name} query={query} width="wide">
      <ClosedCheckBanner />
      <QueryView query={query}>
        {({ lastReported, sevenDays, weeks }) => (
          <Split>
            <Column gap="xl">
              {(lastReported ?? "") < sevenDays.from && <NoRecentSales last={lastReported} />}
              <Section title="7 days" aside={formatDayRange(sevenDays)} spaced>
                <PeriodFigures period={sevenDays} />
              </Section>
              {(sevenDays.sales !== null || sevenDays.soldOut.length > 0) && (
                <SoldOutEarly sellOuts={sevenDays.soldOut} />
              )}
              <LookCloser />
            </Column>
            <TwelveWeeks weeks={weeks} />
          </Split>
        )}
      </QueryView>
    </Screen>
  );
}

function NoRecentSales({ last }: { last: string | null }): ReactNode {
  return (
    <Notice
      title={last ? `The last sales are from ${formatDay(last, "full")}.` : "No sales yet."}
      message="These figures come from the till's sales and the kitchen's closing counts."
    >
      <Button label="Bring in sales" variant="secondary" onPress={() => router.push("/import")} />
    </Notice>
  );
}

function SoldOutEarly({ sellOuts }: { sellOuts: Insights["sevenDays"]["soldOut"] }): ReactNode {
  const [shown, setShown] = useState(SELL_OUTS_AT_FIRST);
  return (
    <Section
      title="Sold out early"
      note={sellOuts.length > 0 ? undefined : "Nothing sold out an hour or more before closing."}
    >
      {sellOuts.slice(0, shown).map(({ date, item, at }) => (
        <Row key={date + item} title={item} detail={formatDay(date)} value={at} />
      ))}
      {sellOuts.length > shown && (
        <Button
          label={`Show all ${sellOuts.length}`}
          variant="quiet"
          onPress={() => setShown(Infinity)}
        />
      )}
    </Section>
  );
}

function TwelveWeeks({ weeks }: Pick<Insights, "weeks">): ReactNode {
  return (
    <Section
      title="12 weeks"
      spaced
      note="~ marks an estimate: there was no closing count, or a cost was assumed. ≥ leaves out leftovers, which are unknown."
    >
      <TrendGraph title="Waste" weeks={weeks} figure="wastePercent" format={formatPercent} />
      <TrendGraph title="Money lost" weeks={weeks} figure="moneyLost" format={useWholeMoney()} />
      <PeriodTable
        title="Week"
        periods={[...weeks].reverse()}
        nameOf={({ from }) => formatDay(from, "short")}
        onPress={({ from }) => router.push(`/weeks/${from}`)}
      />
    </Section>
  );
}
