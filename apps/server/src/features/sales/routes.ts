import {
  confirmUploadSchema,
  importParams,
  importsQuery,
  uploadParams,
  uploadQuery,
} from "@daybake/core/imports";
import { fileAnswers, MAX_TILL_FILE_BYTES } from "@daybake/core/till-files";
import { allow } from "../../platform/http/gate.ts";
import { body, MEGABYTE, params, query, upTo } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { listImports, undoImport } from "./imports.ts";
import { confirmUpload } from "./upload-jobs.ts";
import { answerUpload, cancelUpload, findUpload, startUpload } from "./uploads.ts";

const UPLOAD = "/stores/:storeId/uploads/:uploadId";

export const salesRoutes = router()
  .post(
    "/stores/:storeId/uploads",
    allow.member(),
    query(uploadQuery),
    upTo(MAX_TILL_FILE_BYTES / MEGABYTE),
    async (c) => {
      const { name } = c.req.valid("query");
      const content = c.req.raw.body ?? new Uint8Array();
      return c.json(await startUpload(c.var.services, c.var.store, name, content), 201);
    },
  )
  .post(`${UPLOAD}/answers`, allow.member(), params(uploadParams), body(fileAnswers), async (c) => {
    const { uploadId } = c.req.valid("param");
    return c.json(await answerUpload(c.var.services, c.var.store, uploadId, c.req.valid("json")));
  })
  .post(
    `${UPLOAD}/confirm`,
    allow.member(),
    params(uploadParams),
    body(confirmUploadSchema),
    async (c) => {
      const { services, store } = c.var;
      const { uploadId } = c.req.valid("param");
      await confirmUpload(services, store, uploadId, c.req.valid("json").replace ?? false);
      return c.json(await findUpload(services, store, uploadId), 202);
    },
  )
  .get(UPLOAD, allow.member(), params(uploadParams), async (c) => {
    return c.json(await findUpload(c.var.services, c.var.store, c.req.valid("param").uploadId));
  })
  .delete(UPLOAD, allow.member(), params(uploadParams), async (c) => {
    await cancelUpload(c.var.services, c.var.store, c.req.valid("param").uploadId);
    return c.json({});
  })
  .get("/stores/:storeId/imports", allow.member(), query(importsQuery), async (c) => {
    return c.json(await listImports(c.var.services, c.var.store, c.req.valid("query").before));
  })
  .post(
    "/stores/:storeId/imports/:importId/undo",
    allow.member(),
    params(importParams),
    async (c) => {
      await undoImport(c.var.services, c.var.store, c.req.valid("param").importId);
      return c.json({});
    },
  );
