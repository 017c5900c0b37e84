import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OnceLoaded, type OnceLoadedProps } from "@/ui/once-loaded";
import { NotFoundScreen } from "./not-found-screen";

interface EditOneProps<Data, Item> extends Omit<OnceLoadedProps<Data>, "children"> {
  among: (data: Data) => Item[];
  children: (item: Item) => ReactNode;
}

/** The form of the item whose `id` is in the address. */
export function EditOne<Data, Item extends { id: string }>({
  among,
  children,
  ...screen
}: EditOneProps<Data, Item>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OnceLoaded {...screen}>
      {(data) => {
        const item = among(data).find((each) => each.id === id);
        return item ? children(item) : <NotFoundScreen />;
      }}
    </OnceLoaded>
  );
}
