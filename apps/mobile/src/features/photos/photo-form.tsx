import { type PhotoDetails, photoDetailsSchema } from "@daybake/core/photos";
import { Refusal } from "@daybake/core/refusal";
import { randomUUID } from "expo-crypto";
import { Image } from "expo-image";
import { router, useLocalSearchParams } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { type ReactNode, useEffect, useState } from "react";
import { PlusGate } from "@/features/stores/plus-gate";
import { choosePhoto, interruptedPhoto, mayUseCamera, takePhoto } from "@/platform/camera";
import { Button } from "@/ui/button";
import { ChoiceField, TextField } from "@/ui/form/fields";
import { FormScreen } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { Column } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { withDraft } from "./photo-draft";
import { TYPE_OPTIONS, useUploadPhoto } from "./photos";

const CAMERA_DENIED =
  "Daybake may not use the camera. Allow it in Settings, or choose a photo from your library.";

export function PhotoForm(): ReactNode {
  return (
    <PlusGate title="Photos">
      <NewPhoto />
    </PlusGate>
  );
}

function NewPhoto(): ReactNode {
  const { type, caption = "" } = useLocalSearchParams<Partial<PhotoDetails>>();
  const form = useForm(photoDetailsSchema, {
    type: type === "uniform" ? type : "display",
    caption,
  });
  const upload = useUploadPhoto();
  const [picture, setPicture] = useState<{ id: string; uri: string }>();
  const [trouble, setTrouble] = useState<string>();

  function show(pick: () => Promise<string | null>): void {
    setTrouble(undefined);
    withDraft(form.getValues(), pick).then(
      (uri) => uri && setPicture({ id: randomUUID(), uri }),
      () => setTrouble("That photo could not be read. Try another one."),
    );
  }
  useEffect(() => {
    interruptedPhoto().then(
      (uri) => uri && setPicture({ id: randomUUID(), uri }),
      () => {},
    );
  }, []);

  async function openCamera(): Promise<void> {
    if (await mayUseCamera()) show(takePhoto);
    else setTrouble(CAMERA_DENIED);
  }

  function send(details: PhotoDetails): Promise<unknown> {
    if (!picture) throw new Refusal("invalid", "Take or choose a photo first.");
    return upload.submit({ ...details, ...picture });
  }

  return (
    <FormScreen
      title="Add a photo"
      back="/photos"
      form={form}
      onSubmit={send}
      submitLabel="Upload"
      onSaved={() => router.dismissTo(`/photos?type=${form.getValues("type")}`)}
    >
      {picture && (
        <Image
          source={picture.uri}
          accessibilityLabel="The new photo"
          contentFit="contain"
          style={{ height: 240 }}
        />
      )}
      {trouble && <Notice kind="warn" message={trouble} />}
      <Column gap="sm">
        <Button label="Take a photo" icon={Camera} variant="secondary" onPress={openCamera} />
        <Button
          label="Choose from library"
          icon={Images}
          variant="secondary"
          onPress={() => show(choosePhoto)}
        />
      </Column>
      <ChoiceField form={form} name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField form={form} name="caption" label="Caption" hint="Optional." />
    </FormScreen>
  );
}
