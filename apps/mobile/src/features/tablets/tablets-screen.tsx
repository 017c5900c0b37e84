import Tablet from "lucide-react-native/icons/tablet";
import { type ReactNode, useState } from "react";
import { useStore } from "@/features/stores/use-store";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { formatDay } from "@/ui/format";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Empty } from "@/ui/states";
import { PairDialog } from "./pair-dialog";
import { useRevokeTablet, useTablets } from "./tablets";

export function TabletsScreen(): ReactNode {
  const { today } = useStore();
  const [pairing, setPairing] = useState(false);
  const query = useTablets(pairing);
  const revoke = useRevokeTablet();

  async function askToRevoke({ id, name }: { id: string; name: string }): Promise<void> {
    const sure = await confirm({
      title: `Revoke “${name}”?`,
      message: "It loses the sheet and can record nothing more until it is paired again.",
      action: "Revoke",
      destructive: true,
    });
    if (sure) await revoke.run(id);
  }

  function lastSeenText({ day, time }: { day: string; time: string }): string {
    return `Last seen ${day === today ? "today" : formatDay(day)} at ${time}`;
  }

  return (
    <Screen
      title="Kitchen tablets"
      back="/account"
      query={query}
      footer={
        query.data && <Button label="Pair a tablet" writes onPress={() => setPairing(true)} />
      }
    >
      <QueryView query={query}>
        {({ tablets }) => (
          <>
            {tablets.length === 0 ? (
              <Empty
                icon={Tablet}
                title="No tablet yet"
                message="Pair any tablet or spare phone. The crew checks off the sheet on it and counts what is left."
              />
            ) : (
              <Section
                title="Paired"
                note="A tablet sees this store's sheet and notes, and no money figures."
              >
                {tablets.map((tablet) => (
                  <Row
                    key={tablet.id}
                    icon={Tablet}
                    title={tablet.name}
                    detail={tablet.online ? "Online" : lastSeenText(tablet.lastSeen)}
                    action={
                      <Button
                        label="Revoke"
                        spokenLabel={`Revoke ${tablet.name}`}
                        variant="quiet"
                        writes
                        onPress={() => askToRevoke(tablet)}
                      />
                    }
                  />
                ))}
              </Section>
            )}
            {pairing && <PairDialog tablets={tablets} onClose={() => setPairing(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
