import { z } from "zod";

import type { Household, Invite } from "@/api/generated";

import { formatDate } from "./format";

const CODE_LENGTH = 8;
const CODE_GROUP_LENGTH = 4;
const LINK_CODE_PATTERN = /[?&]code=(\w+)/i;
const SEPARATOR_PATTERN = /[^a-z0-9]/gi;

/** Accepts a code in any case and spacing, or a pasted invite that has the code in its link. */
function normalizeInviteCode(text: string): string {
  const code = LINK_CODE_PATTERN.exec(text)?.[1] ?? text;
  return code.replace(SEPARATOR_PATTERN, "").toUpperCase();
}

export const joinFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(CODE_LENGTH, `An invite code has ${CODE_LENGTH} letters and numbers.`),
});

/** "K7QM 4XRD" */
export function formatInviteCode(text: string): string {
  const code = normalizeInviteCode(text);
  return `${code.slice(0, CODE_GROUP_LENGTH)} ${code.slice(CODE_GROUP_LENGTH)}`.trim();
}

export function createInviteMessage({ code, url, expiresAt }: Invite): string {
  return [
    `Join my household on Coverlight to see our insurance in one place: ${url}`,
    `Or enter ${formatInviteCode(code)} in the app, under Settings and then Household. It works once, until ${formatDate(expiresAt, "dayMonthLong")}.`,
  ].join("\n\n");
}

/** An owner whom nobody has joined can still join another household, which ends their own. */
export function canAcceptInvite(household: Household | null | undefined): boolean {
  return !household || household.members.length === 1;
}
