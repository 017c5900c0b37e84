import { inBatches } from "@daybake/core/batches";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/button";
import { formatDay, formatNumber, joined } from "@/ui/format";
import { Column, Inline, Split } from "@/ui/layout";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Stat } from "@/ui/stat";
import { Table } from "@/ui/table";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { QuantityDialog } from "./quantity-dialog";
import { type Explanation, type LineAddress, useChangeQuantity, useExplanation } from "./sheets";

type Line = NonNullable<Explanation["line"]>;

export function WhyScreen(): ReactNode {
  const { day: date, productId } = useLocalSearchParams<{ day: string; productId: string }>();
  const address = { date, productId };
  const query = useExplanation(address);
  return (
    <Screen
      title={query.data?.product.name ?? "Why this number"}
      subtitle={query.data && formatDay(date, "long")}
      query={query}
    >
      <QueryView query={query}>
        {(why) => (
          <>
            {why.line && <Headline why={why} line={why.line} address={address} />}
            {why.line && why.line.reasons.length > 0 && <Reasons line={why.line} />}
            {why.orders.length > 0 && (
              <Section title="For orders" note="Orders are a line of their own on the sheet.">
                {why.orders.map(({ customer, quantity }, index) => (
                  <Row key={index} title={customer} value={formatNumber(quantity)} />
                ))}
              </Section>
            )}
            {why.recent.length > 0 && <Recent why={why} />}
            <Section title="More">
              <Row title="Batch size, minimum and price" href={`/menu/${productId}`} />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Headline({
  why,
  line,
  address,
}: {
  why: Explanation;
  line: Line;
  address: LineAddress;
}): ReactNode {
  const { product, canChange } = why;
  const { quantity, plannedQuantity, edited, range } = line;
  const change = useChangeQuantity(address);
  const [editing, setEditing] = useState(false);
  const notes = [product.unit, inBatches(quantity, product), edited && "set by hand"];
  return (
    <Column gap="lg">
      <Split always>
        <Stat large label="Make" value={formatNumber(quantity)} note={joined(...notes)} />
        {range && (
          <Stat
            label="Likely demand"
            value={`${formatNumber(range.low)}–${formatNumber(range.high)}`}
            note="on four days in five"
          />
        )}
      </Split>
      {canChange && (
        <Inline wrap>
          <Button label="Change the quantity" writes onPress={() => setEditing(true)} />
          {edited && (
            <Button
              label={`Back to ${formatNumber(plannedQuantity)}`}
              variant="quiet"
              writes
              busy={change.busy}
              onPress={() => change.run(null)}
            />
          )}
        </Inline>
      )}
      {editing && (
        <QuantityDialog
          product={product}
          quantity={quantity}
          onSave={change.submit}
          onClose={() => setEditing(false)}
        />
      )}
    </Column>
  );
}

function Reasons({ line }: { line: Line }): ReactNode {
  const step = (amount: number): string =>
    `${amount < 0 ? "−" : "+"}${formatNumber(Math.abs(amount))}`;
  return (
    <Section title="Why this number">
      {line.reasons.map(({ text, amount }, index) => (
        <Row key={index} title={text} value={index === 0 ? formatNumber(amount) : step(amount)} />
      ))}
      <Inline justify="space-between" style={{ paddingTop: space.md }}>
        <Text variant="strong">Daybake's plan</Text>
        <Text variant="quantity">{formatNumber(line.plannedQuantity)}</Text>
      </Inline>
    </Section>
  );
}

function Recent({ why: { date, recent } }: { why: Explanation }): ReactNode {
  const title = "Recent weeks";
  return (
    <Section title={title} aside={formatDay(date, "weekday")}>
      <Table
        label={title}
        items={recent}
        keyOf={(day) => day.date}
        columns={[
          { title: "Day", cell: (day) => formatDay(day.date, "short") },
          { title: "Made", cell: (day) => formatNumber(day.made) },
          { title: "Sold", cell: (day) => formatNumber(day.sold, 1) },
          {
            title: "Left",
            width: 1.2,
            cell: (day) => (day.soldOut ? "Sold out" : formatNumber(day.left)),
          },
        ]}
      />
    </Section>
  );
}
