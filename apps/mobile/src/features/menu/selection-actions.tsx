import { type ProductBasics, productSchema } from "@daybake/core/menu";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/button";
import { Dialog } from "@/ui/dialog";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { formatCount } from "@/ui/format";
import { Split } from "@/ui/layout";
import { type Product, useChangeMenu } from "./menu";
import { SectionField } from "./section-field";

const sectionSchema = productSchema.pick(["section"]);

interface SelectionActionsProps {
  products: Product[];
  selected: string[];
  onDone: () => void;
}

export function SelectionActions({ products, selected, onDone }: SelectionActionsProps): ReactNode {
  const change = useChangeMenu();
  const [moving, setMoving] = useState(false);
  const form = useForm(sectionSchema, { section: "" });
  const changes = (values: ProductBasics) => ({
    products: selected.map((id) => ({ id, ...values })),
  });
  const retired = products.some((product) => selected.includes(product.id) && !product.retired);

  if (selected.length === 0) return <Button label="Done" variant="secondary" onPress={onDone} />;
  return (
    <>
      <Split always>
        <Button
          label={`Move ${selected.length}`}
          variant="secondary"
          writes
          onPress={() => setMoving(true)}
        />
        <Button
          label={`${retired ? "Retire" : "Bring back"} ${selected.length}`}
          writes
          busy={change.busy}
          onPress={async () => (await change.run(changes({ retired }))) && onDone()}
        />
      </Split>
      {moving && (
        <Dialog
          title={`Move ${formatCount(selected.length, "product")}`}
          onClose={() => setMoving(false)}
        >
          <Form form={form} onSubmit={(values) => change.submit(changes(values)).then(onDone)}>
            <SectionField form={form} name="section" products={products} />
          </Form>
        </Dialog>
      )}
    </>
  );
}
