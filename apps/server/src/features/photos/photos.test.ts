import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { expect, test } from "vitest";
import { setup } from "../../testing/setup.ts";

const canvas = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "tan" } });
const small = await canvas(40, 30).jpeg().toBuffer();

async function album() {
  const daybake = await setup();
  const store = await daybake.make.store();
  const { token } = store.owner;
  const upload = (bytes, details = {}) => {
    const query = new URLSearchParams({
      storeId: store.id,
      id: randomUUID(),
      type: "display",
      ...details,
    });
    return daybake.request("POST", `/photos?${query.toString()}`, token, bytes);
  };
  const call = (method, path) =>
    daybake.request(method, `/stores/${store.id}/photos${path}`, token);
  return { ...daybake, store, upload, call };
}

test("a photo is stored upright, at 2048 px, without its metadata", async () => {
  const { store, folder, upload, call } = await album();
  const sideways = canvas(3000, 1500)
    .withExif({ IFD0: { Artist: "Someone" } })
    .withMetadata({ orientation: 6 });
  const { body } = await upload(await sideways.jpeg().toBuffer(), { caption: "<b>8 & 9</b> 🥐" });
  expect(body).toMatchObject({ caption: "<b>8 & 9</b> 🥐", day: "2027-03-10", time: "09:00" });

  const stored = await readFile(join(folder, "photos", store.id, `${body.id}.jpg`));
  const { width, height, exif } = await sharp(stored).metadata();
  expect({ width, height, exif }).toEqual({ width: 1024, height: 2048, exif: undefined });
  expect((await call("GET", `/${body.id}/full`)).bytes.equals(stored)).toBe(true);
});

test("a retried upload adds no second photo", async () => {
  const { upload, call } = await album();
  const id = randomUUID();
  const answers = await Promise.all([upload(small, { id }), upload(small, { id })]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  expect((await call("GET", "?type=display")).body.photos).toHaveLength(1);
});

test("what is not a whole photo within the limits is refused, and nothing is kept", async () => {
  const { upload, call } = await album();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const huge = await canvas(8100, 8000).png({ compressionLevel: 1 }).toBuffer();
  for (const bytes of [svg, huge, small.subarray(0, 200), Buffer.alloc(0)]) {
    expect((await upload(bytes)).body.error).toMatch(/must be a whole JPEG/);
  }
  expect((await upload(Buffer.alloc(10 * 1024 * 1024 + 1))).body.error).toMatch(/limit is 10 MB/);
  expect((await call("GET", "?type=display")).body.photos).toEqual([]);
});

test("another store cannot read or take over a photo by its id", async () => {
  const { make, request, upload } = await album();
  const { id } = (await upload(small)).body;
  const other = await make.store();
  const read = await request("GET", `/stores/${other.id}/photos/${id}/full`, other.owner.token);
  const write = await request(
    "POST",
    `/photos?storeId=${other.id}&id=${id}&type=display`,
    other.owner.token,
    small,
  );
  expect([read.status, write.status]).toEqual([404, 404]);
});

test("pages hold each photo of a type once, even where times are equal", async () => {
  const { upload, call } = await album();
  await upload(small, { type: "uniform" });
  const ids: string[] = [];
  for (let count = 0; count < 61; count++) ids.push((await upload(small)).body.id);

  const first = (await call("GET", "?type=display")).body;
  const second = (await call("GET", `?type=display&before=${first.next}`)).body;
  expect([...first.photos, ...second.photos].map(({ id }) => id)).toEqual(
    ids.toSorted().toReversed(),
  );
  expect(second.next).toBeNull();
});

test("deleting a photo removes its files", async () => {
  const { store, folder, upload, call } = await album();
  const { id } = (await upload(small)).body;
  await call("DELETE", `/${id}`);
  expect(await readdir(join(folder, "photos", store.id))).toEqual([]);
  expect((await call("GET", `/${id}/thumbnail`)).status).toBe(404);
});
