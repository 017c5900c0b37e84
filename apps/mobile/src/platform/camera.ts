import { PHOTO_LONG_EDGE } from "@daybake/core/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as picker from "expo-image-picker";

/** The address of a JPEG of at most 2048 px, whatever the picker gave, which may be HEIC. */
async function asJpeg(result: picker.ImagePickerResult): Promise<string | null> {
  const asset = result.assets?.[0];
  if (!asset) return null;
  const image = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > PHOTO_LONG_EDGE) {
    image.resize(
      asset.width > asset.height ? { width: PHOTO_LONG_EDGE } : { height: PHOTO_LONG_EDGE },
    );
  }
  const rendered = await image.renderAsync();
  return (await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

export async function mayUseCamera(): Promise<boolean> {
  return (await picker.requestCameraPermissionsAsync()).granted;
}

/** `null` if the user cancels. */
export async function takePhoto(): Promise<string | null> {
  return asJpeg(await picker.launchCameraAsync());
}

export async function choosePhoto(): Promise<string | null> {
  return asJpeg(await picker.launchImageLibraryAsync());
}

/** Android may end the app while the camera is open, and keeps the photo for its next start. */
export async function interruptedPhoto(): Promise<string | null> {
  const result = await picker.getPendingResultAsync?.();
  return result && "assets" in result ? asJpeg(result) : null;
}
