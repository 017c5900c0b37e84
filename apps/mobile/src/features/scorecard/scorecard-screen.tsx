import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useWholeMoney } from "@/features/insights/period-figures";
import { UpgradeNote, useHasPlus } from "@/features/stores/plus-gate";
import { formatCount, formatDay, formatDayRange } from "@/ui/format";
import { Column, Split } from "@/ui/layout";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Stat } from "@/ui/stat";
import { Empty } from "@/ui/states";
import { Table, type TableColumn } from "@/ui/table";
import { Text } from "@/ui/text";
import { type Scorecard, useScorecard } from "./scorecard";

type Lost = { daybake: number; other: number };

export function ScorecardScreen(): ReactNode {
  if (useHasPlus()) return <PlusScorecard />;
  return (
    <Screen title="Scorecard" back="/insights">
      <UpgradeNote feature="Insights" />
    </Screen>
  );
}

function PlusScorecard(): ReactNode {
  const query = useScorecard();
  const card = query.data?.scorecard;
  return (
    <Screen
      title="Scorecard"
      subtitle={card && formatDayRange(card, { withYear: true })}
      back="/insights"
      query={query}
      width="wide"
    >
      <QueryView query={query}>
        {({ scorecard }) =>
          scorecard ? (
            <Split>
              <Column gap="xxl">
                <Section
                  title="Beside the four-week average"
                  spaced
                  note="The average makes what the last four same weekdays sold. Both plans know only the days before, and are valued at today's prices."
                >
                  <Duel rival="The average" {...scorecard.average} />
                </Section>
                <Team {...scorecard.team} />
                <Losers losers={scorecard.losers} />
              </Column>
              <Details {...scorecard.average} />
            </Split>
          ) : (
            <Empty
              icon={Trophy}
              title="Nothing to score yet."
              message="The scorecard needs more than a week of sales, and prices in the menu."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Duel({
  rival,
  daybake,
  other,
}: { rival: string } & Pick<Scorecard["team"], "daybake" | "other">): ReactNode {
  const money = useWholeMoney();
  const lead = other.moneyLost - daybake.moneyLost;
  const side = (
    label: string,
    { moneyLost, leftoverCost, missedSalesEstimate }: typeof daybake,
  ) => (
    <Stat
      label={label}
      value={money(moneyLost)}
      note={`${money(leftoverCost)} left over\n${money(missedSalesEstimate)} missed`}
    />
  );
  return (
    <Column>
      <Text variant="heading">
        {lead === 0
          ? "Both lose the same."
          : `Daybake's plan loses ${money(Math.abs(lead))} ${lead > 0 ? "less" : "more"}.`}
      </Text>
      <Split always>
        {side("Daybake", daybake)}
        {side(rival, other)}
      </Split>
    </Column>
  );
}

function Team({ changes, helped, ...sides }: Scorecard["team"]): ReactNode {
  const note =
    changes > 0
      ? `${formatCount(changes, "change")} to items that keep one day, of which ${helped} helped.`
      : "Once someone changes a quantity or makes a different number, it is scored here.";
  return (
    <Section title="Beside the team's changes" spaced note={note}>
      {changes > 0 && <Duel rival="The team" {...sides} />}
    </Section>
  );
}

function Losers({ losers }: Pick<Scorecard, "losers">): ReactNode {
  const money = useWholeMoney();
  return (
    <Section
      title="What loses the most"
      note={losers.length > 0 ? undefined : "No leftovers or sell-outs are on record yet."}
    >
      {losers.map(({ id, name, advice, moneyLost }) => (
        <Row key={id} title={name} detail={advice} value={money(moneyLost)} href={`/menu/${id}`} />
      ))}
    </Section>
  );
}

function Details({ weeks, worse, worseCount }: Scorecard["average"]): ReactNode {
  const money = useWholeMoney();
  const losses: TableColumn<Lost>[] = [
    { title: "Daybake", cell: ({ daybake }) => money(daybake) },
    { title: "Average", cell: ({ other }) => money(other) },
  ];
  return (
    <Column gap="xxl">
      <Section
        title="Money lost, by week"
        note={
          weeks.some(({ daybake, other }) => daybake > other)
            ? "* Daybake did worse that week."
            : undefined
        }
      >
        <Table
          label="Money lost by week"
          items={[...weeks].reverse()}
          keyOf={({ from }) => from}
          columns={[
            {
              title: "From",
              cell: ({ from, daybake, other }) =>
                formatDay(from, "short") + (daybake > other ? " *" : ""),
            },
            ...losses,
          ]}
        />
      </Section>
      {worseCount > 0 && (
        <Section title="Where Daybake did worse" aside={formatCount(worseCount, "item")}>
          <Table
            label="Items on which Daybake did worse"
            items={worse}
            keyOf={({ id }) => id}
            columns={[{ title: "Item", width: 1.6, cell: ({ name }) => name }, ...losses]}
          />
        </Section>
      )}
    </Column>
  );
}
