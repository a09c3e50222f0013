import type { Invite } from "@/api/generated";

import { createAccount, type Account } from "./accounts";

export async function createInvite({ api }: Account): Promise<Invite> {
  return (await api.post("/household/invites")).json();
}

/** Creates a free account that has joined the household of `owner`. */
export async function addMember(owner: Account, email?: string) {
  const member = await createAccount("free", email);
  const { code } = await createInvite(owner);
  await member.api.post("/household/join", { data: { code } });
  return member;
}
