import { Image } from "expo-image";
import { type ReactNode, useMemo } from "react";
import { useStore } from "@/features/stores/use-store";
import { SERVER_ADDRESS } from "@/platform/server-address";
import { useSession } from "@/platform/session";
import { useColors } from "@/ui/theme";
import type { Photo } from "./photos";

export function StoredImage({
  photo,
  size,
}: {
  photo: Photo;
  size: "thumbnail" | "full";
}): ReactNode {
  const uri = `${SERVER_ADDRESS}/stores/${useStore().id}/photos/${photo.id}/${size}`;
  const token = useSession()?.token;
  const source = useMemo(
    () => ({ uri, headers: { Authorization: `Bearer ${token}` } }),
    [uri, token],
  );
  return (
    <Image
      source={source}
      accessibilityLabel={photo.caption || `A ${photo.type} photo`}
      // Nothing of a store may stay on the phone after sign-out.
      cachePolicy="memory"
      contentFit={size === "full" ? "contain" : "cover"}
      style={{ width: "100%", aspectRatio: 1, backgroundColor: useColors().wash }}
    />
  );
}
