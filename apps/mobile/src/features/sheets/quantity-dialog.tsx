import { inBatches } from "@daybake/core/batches";
import { MAX_QUANTITY, quantitySchema } from "@daybake/core/sheets";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Dialog } from "@/ui/dialog";
import { StepperField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import type { Explanation } from "./sheets";

interface QuantityDialogProps {
  product: Explanation["product"];
  quantity: number;
  onSave: (quantity: number | null) => Promise<unknown>;
  onClose: () => void;
}

export function QuantityDialog({
  product,
  quantity,
  onSave,
  onClose,
}: QuantityDialogProps): ReactNode {
  const form = useForm(quantitySchema, { quantity });
  const typed = useWatch({ control: form.control, name: "quantity" });
  return (
    <Dialog title={product.name} onClose={onClose}>
      <Form form={form} onSubmit={(values) => onSave(values.quantity).then(onClose)}>
        <StepperField
          form={form}
          name="quantity"
          label="Quantity"
          hint={inBatches(typed ?? 0, product) ?? product.unit}
          step={product.batchSize}
          max={MAX_QUANTITY}
        />
      </Form>
    </Dialog>
  );
}
