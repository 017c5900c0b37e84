import { addDays } from "@daybake/core/days";
import { DAYS_AHEAD } from "@daybake/core/sheets";
import { router } from "expo-router";
import Printer from "lucide-react-native/icons/printer";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { type ReactNode, useState } from "react";
import { useChooseStore } from "@/features/stores/use-choose-store";
import { useStore } from "@/features/stores/use-store";
import { Badge } from "@/ui/badge";
import { IconButton } from "@/ui/button";
import { formatDay, formatHours, formatNumber } from "@/ui/format";
import { Notice } from "@/ui/notice";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Select } from "@/ui/select";
import { Empty } from "@/ui/states";
import { Quantity } from "./quantity";
import {
  type CombinedSheet,
  useAllStoresToday,
  useCombinedSheet,
  usePrintCombinedSheet,
} from "./sheets";

const WITHOUT_SHEET = { closed: "Closed", none: "Not ready", draft: "Not ready" };
const CAVEATS = { closed: "is closed", none: "has no sheet", draft: "is still a draft" };

export function AllStoresScreen(): ReactNode {
  const { today } = useStore();
  const [ahead, setAhead] = useState(0);
  const date = addDays(today, ahead);
  const query = useAllStoresToday();
  const combined = useCombinedSheet(date);
  const print = usePrintCombinedSheet();
  const choose = useChooseStore();
  const days = Array.from({ length: DAYS_AHEAD + 1 }, (_, value) => {
    return { value, label: formatDay(addDays(today, value), "long") };
  });
  const refetch = () => Promise.all([query.refetch(), combined.refetch()]);

  return (
    <Screen
      title="All stores"
      query={{ refetch, dataUpdatedAt: query.dataUpdatedAt, error: query.error }}
      actions={
        <IconButton
          label="Print the combined sheet"
          icon={Printer}
          busy={print.busy}
          onPress={() => print.run(date)}
        />
      }
    >
      <QueryView query={query}>
        {({ stores }) => (
          <Section title="Today">
            {stores.map(({ id, name, status, readyAt, hours, progress, hasUpdate }) => (
              <Row
                key={id}
                title={name}
                detail={[
                  readyAt && `Ready ${readyAt}`,
                  hours && formatHours(hours),
                  hasUpdate && "Update waiting",
                ]
                  .filter(Boolean)
                  .join(" · ")}
                value={
                  status === "ready" ? (
                    `${progress.done}/${progress.total}`
                  ) : (
                    <Badge label={WITHOUT_SHEET[status]} />
                  )
                }
                onPress={() => {
                  choose(id);
                  router.dismissTo("/");
                }}
              />
            ))}
          </Section>
        )}
      </QueryView>
      <Section
        title="Combined sheet"
        spaced
        note="Items with the same name and unit are added up, orders included."
      >
        <Select label="Day" options={days} value={ahead} onChange={setAhead} />
      </Section>
      <QueryView query={combined}>{(sheet) => <Combined sheet={sheet} />}</QueryView>
    </Screen>
  );
}

function Combined({ sheet: { stores, sections } }: { sheet: CombinedSheet }): ReactNode {
  if (sections.length === 0)
    return <Empty icon={ReceiptText} title="Nothing to make on this day." />;
  const caveats = stores.flatMap(({ name, status }) =>
    status === "ready" ? [] : `${name} ${CAVEATS[status]}.`,
  );
  return (
    <>
      {caveats.length > 0 && <Notice message={caveats.join(" ")} />}
      {sections.map(({ name, lines }) => (
        <Section key={name} title={name}>
          {lines.map(({ name, unit, quantity, shares }) => (
            <Row
              key={`${name} ${unit}`}
              title={name}
              detail={shares
                .map((share) => `${share.storeName} ${formatNumber(share.quantity)}`)
                .join(" · ")}
              value={<Quantity value={quantity} unit={unit} />}
            />
          ))}
        </Section>
      ))}
    </>
  );
}
