import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlusGate } from "@/features/stores/plus-gate";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { formatDay } from "@/ui/format";
import { goBack } from "@/ui/go-back";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";
import { useDeletePhoto, usePhoto } from "./photos";
import { StoredImage } from "./stored-image";

export function PhotoScreen(): ReactNode {
  return (
    <PlusGate title="Photos">
      <OnePhoto />
    </PlusGate>
  );
}

function OnePhoto(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePhoto(id);
  const deletion = useDeletePhoto();

  async function remove(): Promise<void> {
    const question = {
      title: "Delete this photo?",
      message: "This cannot be undone.",
      action: "Delete",
      destructive: true,
    };
    if ((await confirm(question)) && (await deletion.run(id))) goBack("/photos");
  }

  return (
    <Screen
      title="Photo"
      subtitle={query.data && `${formatDay(query.data.day, "full")}, ${query.data.time}`}
      back="/photos"
    >
      <QueryView query={query}>
        {(photo) => (
          <>
            <StoredImage photo={photo} size="full" />
            {photo.caption ? <Text>{photo.caption}</Text> : null}
            <Button
              label="Delete photo"
              variant="danger"
              writes
              busy={deletion.busy}
              onPress={remove}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
