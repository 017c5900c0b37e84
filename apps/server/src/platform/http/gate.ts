// The one access gate. Every route names one of these rules, or the server refuses to start.
import { id } from "@daybake/core/fields";
import { type Plan, planIncludes } from "@daybake/core/plans";
import { Refusal } from "@daybake/core/refusal";
import { ROLE_REFUSAL, type SignInRole } from "@daybake/core/roles";
import type { Context, MiddlewareHandler } from "hono";
import type { RouterRoute } from "hono/types";
import type { Store } from "../database/tables/stores.ts";
import { readJson } from "./input.ts";
import type { BaseEnv } from "./router.ts";
import { readToken, type TokenKind } from "./tokens.ts";

export interface User {
  id: string;
  email: string;
  sessionId: string;
}

/** The signed-in user as a store's staff list has them. */
export interface Member {
  id: string;
  userId: string;
  name: string;
  role: SignInRole;
}

interface MemberRule {
  role?: "owner";
  plan?: Plan;
  /** Where the request gives `storeId`: the path unless set. */
  storeIdIn?: "path" | "query" | "body";
}

type Gate<Variables> = MiddlewareHandler<BaseEnv & { Variables: Variables }>;

const gates = new WeakMap<object, MemberRule>();
const storeIdField = id("Store").required();

function gate<Variables extends object>(
  admit: (c: Context<BaseEnv>) => Promise<Variables>,
  rule: MemberRule = {},
): Gate<Variables> {
  const middleware: MiddlewareHandler = async (c, next) => {
    for (const [name, value] of Object.entries(await admit(c))) c.set(name, value);
    await next();
  };
  gates.set(middleware, rule);
  return middleware;
}

function unauthenticated(): Refusal {
  return new Refusal("unauthenticated", "Please sign in again.");
}

function tokenId(c: Context<BaseEnv>, kind: TokenKind): string {
  const bearer = /^Bearer (\S+)$/i.exec(c.req.header("Authorization") ?? "")?.[1];
  const token = bearer && readToken(c.var.services.secret, bearer);
  if (!token) throw unauthenticated();
  if (token.kind !== kind) throw new Refusal("role", ROLE_REFUSAL);
  return token.id;
}

function liveSession(c: Context<BaseEnv>) {
  const { db, clock } = c.var.services;
  return db
    .selectFrom("sessions")
    .where("sessions.id", "=", tokenId(c, "session"))
    .where("sessions.expiresAt", ">", clock.now());
}

async function admitUser(c: Context<BaseEnv>): Promise<{ user: User }> {
  const user = await liveSession(c)
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["users.id", "users.email", "sessions.id as sessionId"])
    .executeTakeFirstOrThrow(unauthenticated);
  return { user };
}

async function storeIdOf(c: Context<BaseEnv>, place: MemberRule["storeIdIn"]): Promise<unknown> {
  if (place !== "body" && place !== "query") return c.req.param("storeId");
  const storeId = place === "body" ? (await readJson(c)).storeId : c.req.query("storeId");
  if (storeId === undefined) throw new Refusal("invalid", "storeId is required.", "storeId");
  return storeId;
}

async function admitMember(
  c: Context<BaseEnv>,
  rule: MemberRule,
): Promise<{ store: Store; member: Member }> {
  const session = liveSession(c);
  const storeId = await storeIdOf(c, rule.storeIdIn);
  const found =
    storeIdField.isValidSync(storeId, { strict: true }) &&
    (await session
      .innerJoin("staffMembers as staff", "staff.authUserId", "sessions.userId")
      .innerJoin("stores", "stores.id", "staff.storeId")
      .where("stores.id", "=", storeId)
      .where("staff.status", "=", "active")
      .selectAll("stores")
      .select(["staff.id as memberId", "staff.name as memberName", "staff.role", "sessions.userId"])
      .executeTakeFirst());
  if (!found) {
    await admitUser(c);
    // Someone else's store answers like one that does not exist.
    throw new Refusal("not_found", "Store not found.");
  }

  const { memberId, memberName, role, userId, ...store } = found;
  if (role === "crew" || (rule.role && role !== rule.role)) throw new Refusal("role", ROLE_REFUSAL);
  if (!planIncludes(store.plan, rule.plan ?? "basic")) {
    throw new Refusal("plan", "This is part of the Plus plan.");
  }
  return { store, member: { id: memberId, userId, name: memberName, role } };
}

async function admitTablet(c: Context<BaseEnv>): Promise<{ store: Store; tabletId: string }> {
  const tabletId = tokenId(c, "tablet");
  const store = await c.var.services.db
    .selectFrom("tablets")
    .innerJoin("stores", "stores.id", "tablets.storeId")
    .selectAll("stores")
    .where("tablets.id", "=", tabletId)
    .where("tablets.revokedAt", "is", null)
    .executeTakeFirstOrThrow(() => new Refusal("unauthenticated", "Pair this tablet again."));
  return { store, tabletId };
}

async function admitTill(c: Context<BaseEnv>): Promise<{ store: Store; keyId: string }> {
  const revoked = () => new Refusal("unauthenticated", "This key has been revoked.");
  const keyId = tokenId(c, "till");
  const store = await c.var.services.db
    .selectFrom("tillKeys")
    .innerJoin("stores", "stores.id", "tillKeys.storeId")
    .selectAll("stores")
    .where("tillKeys.id", "=", keyId)
    .executeTakeFirstOrThrow(revoked);
  return { store, keyId };
}

export const allow = {
  anyone: gate(async () => ({})),
  user: gate(admitUser),
  /** An active owner or manager of the store that the request names. */
  member: (rule: MemberRule = {}) => gate((c) => admitMember(c, rule), rule),
  tablet: gate(admitTablet),
  till: gate(admitTill),
};

/** `caller` is the rule's name in `allow`. */
export type Access = MemberRule & { caller: string };

export function accessOf(handler: object): Access {
  const [caller = "member"] = Object.entries(allow).find(([, rule]) => rule === handler) ?? [];
  return { caller, ...gates.get(handler) };
}

/** Throws unless each route's first handler is a gate. */
export function assertGated(routes: RouterRoute[]): void {
  const byEndpoint = Map.groupBy(routes, ({ method, path }) => `${method} ${path}`);
  for (const [endpoint, [first]] of byEndpoint) {
    if (first && !gates.has(first.handler)) throw new Error(`${endpoint} must start with a gate.`);
  }
}
