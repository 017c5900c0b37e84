import { PHOTO_LONG_EDGE } from "@daybake/core/photos";
import { Refusal } from "@daybake/core/refusal";

const MAX_MEGAPIXELS = 64;
const THUMBNAIL_EDGE = 480;

export const SIZES = ["thumbnail", "full"] as const;
export type Size = (typeof SIZES)[number];

/** Upright JPEGs with no metadata, whatever the phone sent. */
export async function develop(bytes: Uint8Array): Promise<Record<Size, Buffer>> {
  const { default: sharp } = await import("sharp");
  // Left alone, it would also parse SVG and a dozen other formats.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({
    operation: ["Jpeg", "Png", "Webp"].map((format) => `VipsForeignLoad${format}Buffer`),
  });

  try {
    const full = await sharp(bytes, { autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 85 })
      .toBuffer();
    const thumbnail = await sharp(full).resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE).jpeg().toBuffer();
    return { full, thumbnail };
  } catch {
    throw new Refusal(
      "invalid",
      `A photo must be a whole JPEG, PNG or WebP of up to ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
}
