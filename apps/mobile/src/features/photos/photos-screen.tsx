import type { PhotoType } from "@daybake/core/photos";
import { router, useLocalSearchParams } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import type { ReactNode } from "react";
import { PlusGate } from "@/features/stores/plus-gate";
import { Button } from "@/ui/button";
import { Segmented } from "@/ui/choice";
import { formatDay } from "@/ui/format";
import { Inline } from "@/ui/layout";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Empty } from "@/ui/states";
import { Tap } from "@/ui/tap";
import { type Photo, TYPE_OPTIONS, usePhotos } from "./photos";
import { StoredImage } from "./stored-image";

export function PhotosScreen(): ReactNode {
  return (
    <PlusGate title="Photos">
      <Album />
    </PlusGate>
  );
}

function Album(): ReactNode {
  const type: PhotoType = useLocalSearchParams().type === "uniform" ? "uniform" : "display";
  const query = usePhotos(type);
  const add = (
    <Button
      label="Add a photo"
      icon={Camera}
      writes
      onPress={() => router.push(`/photos/new?type=${type}`)}
    />
  );
  return (
    <Screen title="Photos" back="/account" query={query} footer={add}>
      <Segmented
        label="Type"
        options={TYPE_OPTIONS}
        value={type}
        onChange={(chosen) => router.setParams({ type: chosen })}
      />
      <QueryView query={query}>{(photos) => <ByDay photos={photos} type={type} />}</QueryView>
      {query.hasNextPage && (
        <Button
          label="Show older photos"
          variant="secondary"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}

function ByDay({ photos, type }: { photos: Photo[]; type: PhotoType }): ReactNode {
  if (photos.length === 0) {
    return (
      <Empty
        icon={Camera}
        title={`No ${type} photos yet.`}
        message="Add one, so that every shift can see how it should look."
      />
    );
  }
  return [...new Set(photos.map(({ day }) => day))].map((day) => (
    <Section key={day} title={formatDay(day, "full")} spaced>
      <Inline wrap>
        {photos
          .filter((photo) => photo.day === day)
          .map((photo) => (
            <Tap
              key={photo.id}
              filled
              aria-label={photo.caption || `Photo taken at ${photo.time}`}
              style={{ width: "31%" }}
              onPress={() => router.push(`/photos/${photo.id}`)}
            >
              <StoredImage photo={photo} size="thumbnail" />
            </Tap>
          ))}
      </Inline>
    </Section>
  ));
}
