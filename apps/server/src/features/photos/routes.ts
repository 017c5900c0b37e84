import { choice, id } from "@daybake/core/fields";
import { MAX_PHOTO_MEGABYTES, photoDetailsSchema, photoUploadSchema } from "@daybake/core/photos";
import * as yup from "yup";
import { allow } from "../../platform/http/gate.ts";
import { params, query, upTo } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { SIZES } from "./images.ts";
import { addPhoto, deletePhoto, findPhoto, listPhotos, readImage } from "./photos.ts";

const plus = allow.member({ plan: "plus" });
const page = photoDetailsSchema.pick(["type"]).shape({ before: id("before") });
const photo = yup.object({ photoId: id("Photo").required() });
const image = photo.shape({ size: choice("Size", SIZES).required() });

export const photoRoutes = router()
  .post(
    "/photos",
    allow.member({ plan: "plus", storeIdIn: "query" }),
    query(photoUploadSchema),
    upTo(MAX_PHOTO_MEGABYTES),
    async (c) => {
      const { services, store, member } = c.var;
      const upload = { ...c.req.valid("query"), createdBy: member.userId };
      return c.json(
        await addPhoto(services, store, upload, new Uint8Array(await c.req.arrayBuffer())),
      );
    },
  )
  .get("/stores/:storeId/photos", plus, query(page), async (c) => {
    return c.json(await listPhotos(c.var.services, c.var.store, c.req.valid("query")));
  })
  .get("/stores/:storeId/photos/:photoId", plus, params(photo), async (c) => {
    return c.json(await findPhoto(c.var.services, c.var.store, c.req.valid("param").photoId));
  })
  .get("/stores/:storeId/photos/:photoId/:size", plus, params(image), async (c) => {
    const { photoId, size } = c.req.valid("param");
    return c.body(await readImage(c.var.services, c.var.store, photoId, size), 200, {
      "Content-Type": "image/jpeg",
      "Cache-Control": "private, max-age=86400",
      Vary: "Authorization",
    });
  })
  .delete("/stores/:storeId/photos/:photoId", plus, params(photo), async (c) => {
    await deletePhoto(c.var.services, c.var.store, c.req.valid("param").photoId);
    return c.json({});
  });
