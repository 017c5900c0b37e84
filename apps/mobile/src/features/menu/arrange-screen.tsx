import { menuOrderSchema } from "@daybake/core/menu";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { IconButton } from "@/ui/button";
import { FormScreen } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { Inline } from "@/ui/layout";
import { OnceLoaded } from "@/ui/once-loaded";
import { Row } from "@/ui/row";
import { Section } from "@/ui/section";
import { type Product, sectionsOf, useArrangeMenu, useMenu } from "./menu";

const TITLE = "Arrange the sheet";

export function ArrangeScreen(): ReactNode {
  return (
    <OnceLoaded title={TITLE} back="/menu" query={useMenu()}>
      {({ products }) => <Arrangement menu={products.filter(({ retired }) => !retired)} />}
    </OnceLoaded>
  );
}

function Arrangement({ menu }: { menu: Product[] }): ReactNode {
  const form = useForm(menuOrderSchema, { productIds: menu.map(({ id }) => id) });
  const { field } = useController({ control: form.control, name: "productIds" });
  const arrange = useArrangeMenu();
  const byId = new Map(menu.map((product) => [product.id, product]));
  const products = field.value.flatMap((id) => byId.get(id) ?? []);
  const sections = sectionsOf(products);
  const inSection = (name: string): Product[] => products.filter(({ section }) => section === name);
  const setOrder = (ordered: Product[]): void => field.onChange(ordered.map(({ id }) => id));

  return (
    <FormScreen
      title={TITLE}
      back="/menu"
      form={form}
      onSubmit={({ productIds }) => arrange.submit(productIds)}
    >
      <Section title="The order of sections">
        {sections.map((section, index) => (
          <Movable
            key={section}
            name={section}
            list={sections}
            index={index}
            onMove={(moved) => setOrder(moved.flatMap(inSection))}
          />
        ))}
      </Section>
      {sections.map((section) => (
        <Section key={section} title={section}>
          {inSection(section).map(({ id, name }, index, list) => (
            <Movable
              key={id}
              {...{ name, list, index }}
              onMove={(moved) =>
                setOrder(sections.flatMap((each) => (each === section ? moved : inSection(each))))
              }
            />
          ))}
        </Section>
      ))}
    </FormScreen>
  );
}

interface MovableProps<Item> {
  name: string;
  list: Item[];
  index: number;
  onMove: (list: Item[]) => void;
}

function Movable<Item>({ name, list, index, onMove }: MovableProps<Item>): ReactNode {
  function move(by: number): void {
    const moved = [...list];
    moved.splice(index + by, 0, ...moved.splice(index, 1));
    onMove(moved);
  }
  return (
    <Row
      title={name}
      action={
        <Inline gap="none">
          <IconButton
            label={`Move ${name} up`}
            icon={ArrowUp}
            disabled={index === 0}
            onPress={() => move(-1)}
          />
          <IconButton
            label={`Move ${name} down`}
            icon={ArrowDown}
            disabled={index === list.length - 1}
            onPress={() => move(1)}
          />
        </Inline>
      }
    />
  );
}
