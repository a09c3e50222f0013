import { createFakePolicy } from "@/dev/policy-data.fake";
import { getQuestionAccess, listQuestionScopes } from "@/libs/ask/question-scopes";
import { createFakeAccount } from "@/test/fake-api/account-handlers";

describe("listQuestionScopes", () => {
  const [current, earlier] = [createFakePolicy(), createFakePolicy({ isCurrent: false })];
  const policies = [{ ...current, versions: [current, earlier] }];

  it("lists one scope for each policy", () => {
    expect(listQuestionScopes(policies, undefined)).toMatchObject([{ policyId: current.id }]);
  });

  it("adds an earlier version that the user asks about", () => {
    expect(listQuestionScopes(policies, earlier.id)).toMatchObject([
      { policyId: current.id },
      { policyId: earlier.id },
    ]);
  });
});

describe("getQuestionAccess for a free member", () => {
  it.each([
    { ownership: [true], isReadOnly: false, expectedKind: "limited" },
    { ownership: [true, false], isReadOnly: false, expectedKind: "unlimited" },
    { ownership: [true, false], isReadOnly: true, expectedKind: "limited" },
    { ownership: [false], isReadOnly: true, expectedKind: "readOnly" },
  ])(
    "is $expectedKind for ownership $ownership when isReadOnly is $isReadOnly",
    ({ ownership, isReadOnly, expectedKind }) => {
      const account = createFakeAccount({ household: { id: "", role: "member", isReadOnly } });
      const scopes = ownership.map((isOwner) => ({ policyId: "", label: "", isOwner }));

      expect(getQuestionAccess(account, scopes).kind).toBe(expectedKind);
    },
  );
});
