import { type KitchenAction, MAX_UNITS } from "@daybake/core/kitchen-events";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { newId } from "@/platform/new-id";
import { Button } from "@/ui/button";
import { Dialog } from "@/ui/dialog";
import { Column, Inline } from "@/ui/layout";
import { Row } from "@/ui/row";
import { Section } from "@/ui/section";
import { Stepper } from "@/ui/stepper";
import type { Line } from "./kitchen-view";
import { isChecked } from "./line-row";
import { useKitchen, type WorkDay } from "./use-kitchen";

interface BakeDialogProps {
  day: WorkDay;
  line: Line;
  onClose: () => void;
}

/** For when what was made is not what the sheet says. */
export function BakeDialog({ day, line, onClose }: BakeDialogProps): ReactNode {
  const { productId } = line;
  const step = useKitchen().products.get(productId)?.batchSize ?? 1;
  const record = day.recordOf(productId);
  const [made, setMade] = useState(record.made ?? line.quantity);
  const [more, setMore] = useState(step);

  function finish(...actions: KitchenAction[]): void {
    day.record(...actions);
    onClose();
  }

  const check = {
    type: "check",
    productId,
    kind: "walk_in",
    on: true,
    units: line.quantity,
  } as const;
  const checked = isChecked(day, line);

  function saveMade(): void {
    finish({ type: "made", productId, units: made }, ...(checked ? [] : [check]));
  }

  function backToSheet(): void {
    finish({ type: "made", productId, units: null }, ...(checked ? [check] : []));
  }

  return (
    <Dialog title={line.name} onClose={onClose}>
      <Section title="First bake" aside={`Sheet says ${line.quantity}`} spaced>
        <Inline wrap gap="md">
          <Stepper label="Made" value={made} onChange={setMade} step={step} max={MAX_UNITS} />
          <View style={{ flexGrow: 1 }}>
            <Button label={`Made ${made}`} onPress={saveMade} />
          </View>
        </Inline>
        {record.made !== null && record.made !== line.quantity && (
          <Button label="Back to the sheet's quantity" variant="quiet" onPress={backToSheet} />
        )}
      </Section>
      <Section title="Second bake" spaced>
        <Inline wrap gap="md">
          <Stepper
            label="Baked again"
            value={more}
            onChange={setMore}
            step={step}
            max={MAX_UNITS}
          />
          <View style={{ flexGrow: 1 }}>
            <Button
              label={`Add ${more} more`}
              variant="secondary"
              disabled={more === 0}
              onPress={() => finish({ type: "bake", productId, bakeId: newId(), units: more })}
            />
          </View>
        </Inline>
        <Column gap="none">
          {record.bakes.map(({ bakeId, units, at }) => (
            <Row
              key={bakeId}
              title={`${units} more at ${day.timeOf(at)}`}
              action={
                <Button
                  label="Undo"
                  spokenLabel={`Undo the bake of ${units}`}
                  variant="quiet"
                  onPress={() => day.record({ type: "bake", productId, bakeId, units: 0 })}
                />
              }
            />
          ))}
        </Column>
      </Section>
    </Dialog>
  );
}
