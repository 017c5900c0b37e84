import { router } from "expo-router";
import Sunrise from "lucide-react-native/icons/sunrise";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import DoorClosed from "lucide-react-native/icons/door-closed";
import Hourglass from "lucide-react-native/icons/hourglass";
import Printer from "lucide-react-native/icons/printer";
import StoreIcon from "lucide-react-native/icons/store";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { AlertBanners } from "@/features/alerts/alert-banners";
import { GettingStarted } from "@/features/getting-started/getting-started";
import { useProfile, useStore } from "@/features/stores/use-store";
import { IconButton } from "@/ui/button";
import { Segmented } from "@/ui/choice";
import { formatDay, formatNumber, localDay } from "@/ui/format";
import { Column, Inline } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { usePage } from "@/ui/page";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Empty } from "@/ui/states";
import { Text } from "@/ui/text";
import { space, useIsLaptop } from "@/ui/theme";
import { DayFacts } from "./day-facts";
import { ProgressRing } from "./progress-ring";
import { SheetList } from "./sheet-list";
import { type Today, usePrintSheet, useToday } from "./sheets";
import { UpdateOffer, UpdateReview } from "./update-offer";

const ASIDE_WIDTH = 352;
const FILTERS = [
  { value: false, label: "All" },
  { value: true, label: "Remaining" },
];

export function TodayScreen(): ReactNode {
  const store = useStore();
  const query = useToday();
  const print = usePrintSheet();
  // Held here, since the offer moves when a tablet is turned.
  const [reviewing, setReviewing] = useState(false);
  const today = query.data;
  const ready = today?.status === "ready" ? today : null;

  // Offline the server cannot say what today is, but a refresh that failed on a later date can.
  const outlived =
    localDay(new Date(query.errorUpdatedAt)) > localDay(new Date(query.dataUpdatedAt));
  const stale = today && (today.date < store.today || outlived);
  const banners = (
    <>
      {stale && (
        <Notice kind="warn" message={`This is the sheet for ${formatDay(today.date, "long")}.`} />
      )}
      <AlertBanners />
      <GettingStarted folded={ready !== null} />
      {ready && <UpdateOffer changes={ready.update} onReview={() => setReviewing(true)} />}
    </>
  );

  return (
    <Screen
      title={store.name}
      subtitle={formatDay(today?.date ?? store.today, "long")}
      query={query}
      width={ready ? "wide" : "page"}
      scroll={!ready}
      actions={
        <>
          <IconButton
            label="The days ahead"
            icon={Sunrise}
            onPress={() => router.push("/sheets")}
          />
          {ready && (
            <IconButton
              label="Print"
              icon={Printer}
              busy={print.busy}
              onPress={() => print.run(ready.date)}
            />
          )}
        </>
      }
    >
      {ready ? (
        <ReadySheet key={store.id} today={ready} banners={banners} />
      ) : (
        <>
          {banners}
          <QueryView query={query}>{(sheet) => <NoSheet today={sheet} />}</QueryView>
          <Elsewhere />
        </>
      )}
      {reviewing && ready && (
        <UpdateReview changes={ready.update} onClose={() => setReviewing(false)} />
      )}
    </Screen>
  );
}

function NoSheet({ today }: { today: Today }): ReactNode {
  if (today.status === "closed") {
    return (
      <Empty
        icon={DoorClosed}
        title="Closed today."
        message="Nothing to make. To open after all, change the day in Calendar."
      />
    );
  }
  const message =
    today.status === "draft"
      ? `It is made at ${today.sheetTime}, and will appear here by itself.`
      : `It is made at ${today.sheetTime} each day, once the store has sales or a menu.`;
  return (
    <Column gap="none" align="center">
      <Empty icon={Hourglass} title="Today's sheet isn't ready yet." message={message} />
      <DayFacts sheet={today} />
    </Column>
  );
}

function Elsewhere(): ReactNode {
  const severalStores = useProfile().stores.length > 1;
  return (
    <Section title="More">
      <Row icon={Sunrise} title="Tomorrow and the week ahead" href="/sheets" />
      <Row icon={ClipboardList} title="Orders" href="/orders" />
      {severalStores && <Row icon={StoreIcon} title="All stores" href="/all-stores" />}
    </Section>
  );
}

function Summary({ today }: { today: Today }): ReactNode {
  const { done, total } = today.progress;
  const finished = total === 0 ? "Nothing to make" : "All done";
  return (
    <Inline gap="lg">
      <ProgressRing done={done} total={total} />
      <Column gap="sm" grow>
        <Text variant="heading">
          {done < total ? `${formatNumber(total - done)} to go` : finished}
        </Text>
        <DayFacts sheet={today} />
      </Column>
    </Inline>
  );
}

function ReadySheet({ today, banners }: { today: Today; banners: ReactNode }): ReactNode {
  const { column } = usePage();
  const isLaptop = useIsLaptop();
  const [remainingOnly, setRemainingOnly] = useState(false);
  const overview = (
    <>
      {banners}
      <Summary today={today} />
      {(today.progress.done > 0 || remainingOnly) && (
        <Segmented
          label="Show"
          options={FILTERS}
          value={remainingOnly}
          onChange={setRemainingOnly}
        />
      )}
    </>
  );
  const list = {
    sheet: today,
    remainingOnly,
    empty: remainingOnly && <Empty icon={CircleCheck} title="Everything is checked off." />,
  };
  if (!isLaptop) return <SheetList {...list} header={overview} footer={<Elsewhere />} />;
  return (
    <View style={[column, { flex: 1, flexDirection: "row", paddingHorizontal: 0 }]}>
      <View style={{ flex: 1 }}>
        <SheetList {...list} />
      </View>
      <ScrollView
        style={{ flexGrow: 0, width: ASIDE_WIDTH }}
        contentContainerStyle={{ gap: space.xl, padding: space.xxl, paddingLeft: space.sm }}
      >
        {overview}
        <Elsewhere />
      </ScrollView>
    </View>
  );
}
