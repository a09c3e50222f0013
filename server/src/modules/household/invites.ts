import { randomInt } from "node:crypto";
import { addDays } from "date-fns";
import { and, gt, isNull, type SQL } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { invites } from "../../db/schema/households.ts";
import { buildAppLink, renderBrandedPage } from "../../mail/branded-page.ts";
import type { Invite } from "./household.schemas.ts";

export const INVITE_LINK_PATH = "/household/invite";
/** Omits 0, O, 1, I and L, which are mistaken for each other. */
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;
const INVITE_LIFETIME_DAYS = 7;

type InviteRow = typeof invites.$inferSelect;

export async function insertInvite(db: Database, householdId: string): Promise<InviteRow> {
  const code = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join("");
  const expiresAt = addDays(new Date(), INVITE_LIFETIME_DAYS);
  return getFirstRow(await db.insert(invites).values({ code, householdId, expiresAt }).returning());
}

export function matchUsableInvites(): SQL | undefined {
  return and(isNull(invites.usedBy), gt(invites.expiresAt, new Date()));
}

export function serializeInvite({ code, expiresAt }: InviteRow, publicUrl: string): Invite {
  return {
    code,
    expiresAt: expiresAt.toISOString(),
    url: new URL(`${INVITE_LINK_PATH}?code=${code}`, publicUrl).href,
  };
}

export function renderInvitePage(code: string): string {
  return renderBrandedPage({
    title: "Join a household",
    message: "You've been invited to share insurance policies in Coverlight.",
    code: code.slice(0, CODE_LENGTH),
    action: { label: "Open Coverlight", url: buildAppLink("join", { code }) },
    footnote: "You can also enter this code in the app, under Settings and then Household.",
  });
}
