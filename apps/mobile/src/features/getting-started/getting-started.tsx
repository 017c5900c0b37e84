import { type Href, router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";
import { Button } from "@/ui/button";
import { formatCount } from "@/ui/format";
import { Icon } from "@/ui/icon";
import { Notice } from "@/ui/notice";
import { Row } from "@/ui/row";
import { Section } from "@/ui/section";

const checklist = api.stores[":storeId"].checklist;

const STEPS = [
  { step: "sales", title: "Bring in sales", detail: "One export from your till.", href: "/import" },
  {
    step: "menu",
    title: "Confirm the menu",
    detail: "What you make, and in what batches.",
    href: "/menu",
  },
  {
    step: "hours",
    title: "Confirm hours",
    detail: "When you open, and when the sheet is due.",
    href: "/hours",
  },
  {
    step: "tablet",
    title: "Pair the tablet",
    detail: "For check-offs and the closing count.",
    href: "/tablets",
  },
] as const satisfies { step: string; title: string; detail: string; href: Href }[];

function useChecklist() {
  return useStoreQuery(["checklist"], (storeId) => json(checklist.$get({ param: { storeId } })), {
    kept: true,
  });
}

/** What is left to set up. Beside a sheet it is `folded` to its next step. */
export function GettingStarted({ folded }: { folded: boolean }): ReactNode {
  const { steps } = useChecklist().data ?? {};
  const [opened, setOpened] = useState(false);
  const hide = useWrite((_: void, storeId) => json(checklist.$delete({ param: { storeId } })));
  if (!steps) return <NewTillItems />;

  const left = STEPS.filter(({ step }) => !steps[step]);
  const isWhole = opened || !folded;
  return (
    <>
      <Section title="Getting started" aside={`${STEPS.length - left.length}/${STEPS.length}`}>
        {(isWhole ? STEPS : left.slice(0, 1)).map(({ step, title, detail, href }) => (
          <Row
            key={step}
            {...{ title, href }}
            detail={steps[step] ? null : detail}
            leading={
              steps[step] ? (
                <Icon glyph={CircleCheck} tone="good" label="Done" />
              ) : (
                <Icon glyph={Circle} tone="muted" />
              )
            }
          />
        ))}
        {isWhole ? (
          <Button
            label="Hide this list"
            variant="quiet"
            writes
            busy={hide.busy}
            onPress={() => hide.run()}
          />
        ) : (
          <Button
            label="All steps"
            variant="quiet"
            icon={ChevronDown}
            onPress={() => setOpened(true)}
          />
        )}
      </Section>
      <NewTillItems />
    </>
  );
}

export function NewTillItems(): ReactNode {
  const count = useChecklist().data?.newTillItems;
  if (!count) return null;
  return (
    <Notice
      title={`${formatCount(count, "new item")} on the till`}
      message="Say whether you make it, or whether it is a new name for something you do."
    >
      <Button
        label="Review"
        spokenLabel="Review new till items"
        variant="secondary"
        onPress={() => router.push("/till-items")}
      />
    </Notice>
  );
}
