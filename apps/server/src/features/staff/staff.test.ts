import { expect, test } from "vitest";
import { setup } from "../../testing/setup.ts";

async function staffList() {
  const daybake = await setup();
  const store = await daybake.make.store();
  const path = `/stores/${store.id}/staff`;
  return {
    ...daybake,
    store,
    owner: store.owner,
    add: (by, details) =>
      daybake.request("POST", "/staff", by.token, {
        storeId: store.id,
        name: "New",
        role: "crew",
        ...details,
      }),
    edit: (by, { id, name, email }, details) =>
      daybake.request("PUT", `${path}/${id}`, by.token, { name, email, ...details }),
    remove: (by, person) => daybake.request("DELETE", `${path}/${person.id}`, by.token),
    list: (by) => daybake.request("GET", path, by.token),
  };
}

test("a manager cannot edit or remove an owner, make one, or remove themself", async () => {
  const { store, owner, make, add, edit, remove, list } = await staffList();
  const manager = await make.member(store, "manager");
  const before = await list(owner);

  expect((await remove(manager, owner)).status).toBe(403);
  expect((await edit(manager, owner, { role: "owner", name: "Renamed" })).status).toBe(403);
  expect((await edit(manager, manager, { role: "owner" })).status).toBe(403);
  expect((await add(manager, { role: "owner", email: "new@example.com" })).status).toBe(403);
  expect((await remove(manager, manager)).body.error).toMatch(/remove yourself/);
  expect((await list(owner)).body).toEqual(before.body);
});

test("the last owner can be renamed, but not removed, demoted or given another email", async () => {
  const { owner, edit, remove } = await staffList();
  expect((await remove(owner, owner)).status).toBe(409);
  expect((await edit(owner, owner, { role: "manager" })).body.field).toBe("role");
  expect((await edit(owner, owner, { role: "owner", email: "other@example.com" })).body.field).toBe(
    "email",
  );
  expect((await edit(owner, owner, { role: "owner", name: "<b>Zoë</b> 🥐" })).body.name).toBe(
    "<b>Zoë</b> 🥐",
  );
});

test.for(["remove", "demote", "change the email of"])(
  "when two owners %s each other at once, one stays",
  async (action) => {
    const { store, owner, make, edit, remove } = await staffList();
    const second = await make.member(store, "owner");
    const act = {
      remove,
      demote: (by, whom) => edit(by, whom, { role: "manager" }),
      "change the email of": (by, whom) =>
        edit(by, whom, { role: "owner", email: `x${whom.email}` }),
    }[action];
    const answers = await Promise.all([act(owner, second), act(second, owner)]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  },
);

test("the database itself refuses to leave a store without an owner", async () => {
  const { db } = await staffList();
  await expect(db.updateTable("staffMembers").set({ role: "manager" }).execute()).rejects.toThrow(
    "a store needs an owner",
  );
});

test("an email appears once in any letter case, and only crew may have none", async () => {
  const { owner, add, edit } = await staffList();
  expect((await add(owner, { email: owner.email.toUpperCase() })).body.field).toBe("email");
  expect((await add(owner, { role: "manager", email: "" })).body.field).toBe("email");
  const crew = [await add(owner, { email: "" }), await add(owner, {})];
  expect(crew.map(({ body }) => body.email)).toEqual([null, null]);
  expect((await edit(owner, crew[0].body, { role: "crew", email: owner.email })).status).toBe(409);
});

test("a removed person loses the store at once, and gets their row back when added again", async () => {
  const { store, owner, make, add, remove, list } = await staffList();
  const manager = await make.member(store, "manager");
  await remove(owner, manager);
  expect((await list(manager)).status).toBe(404);

  const again = await add(owner, { email: manager.email, role: "manager" });
  expect(again.body).toMatchObject({ id: manager.id, status: "active" });
  expect((await list(manager)).status).toBe(200);
});

test("changing an email hands the row from the old user to the new one", async () => {
  const { store, owner, make, edit, list } = await staffList();
  const manager = await make.member(store, "manager");
  const { owner: newcomer } = await make.store();
  await edit(owner, manager, { role: "manager", email: newcomer.email });
  expect([(await list(manager)).status, (await list(newcomer)).status]).toEqual([404, 200]);
});

test("a person of another store cannot be reached through this one", async () => {
  const { owner, make, remove } = await staffList();
  const stranger = await make.member(await make.store(), "manager");
  expect((await remove(owner, stranger)).status).toBe(404);
});
