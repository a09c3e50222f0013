import { createInviteMessage, joinFormSchema } from "@/libs/invites";
import { FAKE_INVITE } from "@/test/fake-api/household-handlers";

describe("joinFormSchema", () => {
  it.each([
    "K7QM4XRD",
    "k7qm 4xrd",
    " K7QM-4XRD\n",
    "K7QM\u00A04XRD",
    "coverlight://join?source=mail&code=k7qm4xrd",
    createInviteMessage(FAKE_INVITE),
  ])("reads the code from %j", (code) => {
    expect(joinFormSchema.parse({ code })).toEqual({ code: "K7QM4XRD" });
  });

  it.each(["", "K7QM 4XR", "K7QM 4XRD 2"])("refuses %j", (code) => {
    expect(joinFormSchema.safeParse({ code }).success).toBe(false);
  });
});
