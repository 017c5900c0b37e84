import { addDays } from "@daybake/core/days";
import Sunrise from "lucide-react-native/icons/sunrise";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDay } from "@/ui/format";
import { Inline } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { Rule } from "@/ui/rule";
import { Screen } from "@/ui/screen";
import { Empty } from "@/ui/states";
import { keyOfLine, LineFace } from "./line-face";
import { SectionList } from "./section-list";
import { useKitchen } from "./use-kitchen";

export function TomorrowScreen(): ReactNode {
  const { view, query, today, products } = useKitchen();
  const date = addDays(today, 1);
  const day = view.days.find((each) => each.date === date);
  const lines = day?.lines ?? [];
  return (
    <Screen
      title="Tomorrow"
      subtitle={`Draft · ${formatDay(date)}`}
      back="/kitchen"
      scroll={false}
      query={query}
    >
      <SectionList
        items={lines}
        keyOf={keyOfLine}
        header={
          lines.length > 0 && (
            <Notice message="For doughs and prep. Today's sales and closing count can still change it." />
          )
        }
        empty={
          day?.status === "closed" ? (
            <Empty icon={Sunrise} title="Closed tomorrow." />
          ) : (
            <Empty
              icon={Sunrise}
              title="Tomorrow's draft isn't here yet."
              message="It appears by itself while the tablet is online."
            />
          )
        }
        renderItem={(line) => (
          <View>
            <Inline>
              <LineFace line={line} product={products.get(line.productId)} />
            </Inline>
            <Rule />
          </View>
        )}
      />
    </Screen>
  );
}
