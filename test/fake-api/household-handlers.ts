import { http, HttpResponse } from "msw";

import type { Household, HouseholdRole, Invite, Plan } from "@/api/generated";
import { FAKE_USER } from "@/dev/policy-data.fake";

import { createFakeAccount } from "./account-handlers";
import { fakeApi } from "./fake-api";
import { fakePolicies } from "./policy-handlers";
import { createErrorResponse } from "./responses";

const HOUSEHOLD_ID = "00000000-0000-4000-8000-0000000000b1";
const JOINED_AT = "2026-01-05T09:00:00.000Z";

export const OTHER_USER = { id: "00000000-0000-4000-8000-000000000002", email: "alex@example.com" };

export const FAKE_INVITE: Invite = {
  code: "K7QM4XRD",
  expiresAt: "2099-01-15T09:00:00.000Z",
  url: "https://coverlight.test/household/invite?code=K7QM4XRD",
};

/** A household of the signed-in user, who has `role`, and `OTHER_USER`. */
export function createFakeHousehold(
  role: HouseholdRole,
  overrides: Partial<Household> = {},
): Household {
  const [owner, member] = role === "owner" ? [FAKE_USER, OTHER_USER] : [OTHER_USER, FAKE_USER];
  const members = [
    { userId: owner.id, email: owner.email, role: "owner", joinedAt: JOINED_AT },
    { userId: member.id, email: member.email, role: "member", joinedAt: JOINED_AT },
  ];
  return { id: HOUSEHOLD_ID, role, isReadOnly: false, members, invite: null, ...overrides };
}

export function addSharedPolicy() {
  return fakePolicies.addPolicy({
    isOwner: false,
    ownerId: OTHER_USER.id,
    ownerEmail: OTHER_USER.email,
    householdId: HOUSEHOLD_ID,
  });
}

/** Joining with `FAKE_INVITE` makes the user a member, and shares a policy with them. */
export function serveHousehold(initialHousehold: Household | null, plan: Plan = "premium") {
  let household = initialHousehold;
  fakeApi.use(
    http.get("*/account", () => {
      const membership = household && {
        id: household.id,
        role: household.role,
        isReadOnly: household.isReadOnly,
      };
      return HttpResponse.json(createFakeAccount({ plan, household: membership }));
    }),
    http.get("*/household", () => HttpResponse.json({ household })),
    http.post("*/household/invites", () => {
      household = createFakeHousehold("owner", { invite: FAKE_INVITE });
      return HttpResponse.json(FAKE_INVITE);
    }),
    http.post("*/household/join", async ({ request }) => {
      const { code } = await request.json();
      if (code !== FAKE_INVITE.code) return createErrorResponse(400, "invite_invalid");
      household = createFakeHousehold("member");
      addSharedPolicy();
      return HttpResponse.json(household);
    }),
    http.delete("*/household/members/:id", ({ params }) => {
      const members = household.members.filter(({ userId }) => userId !== params.id);
      household = params.id === FAKE_USER.id ? null : { ...household, members };
      return new HttpResponse(null, { status: 204 });
    }),
    http.patch("*/policies/:id", async ({ params, request }) => {
      const householdId = (await request.json()).isShared ? HOUSEHOLD_ID : null;
      return HttpResponse.json(fakePolicies.updatePolicy(params.id, { householdId }));
    }),
  );
}
