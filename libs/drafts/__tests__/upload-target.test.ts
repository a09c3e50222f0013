import { createFakeAccount } from "@/test/fake-api/account-handlers";
import { fakePolicies } from "@/test/fake-api/policy-handlers";

import {
  findExceededLimit,
  getDraftId,
  listRenewablePolicies,
  resolveTarget,
} from "../upload-target";

const { addPolicy, listPolicies } = fakePolicies;

describe("getDraftId", () => {
  it("gives each target its own draft", () => {
    const paramSets = [
      {},
      { renewalOf: "a" },
      { addTo: "a" },
      { addTo: "b" },
      { addTo: "a", replaceDocumentId: "c" },
    ];

    expect(new Set(paramSets.map(getDraftId)).size).toBe(paramSets.length);
  });
});

describe("listRenewablePolicies", () => {
  it.each([{ isOwner: false }, { status: "failed" }])(
    "leaves out a policy with %j",
    (overrides) => {
      addPolicy(overrides);

      expect(listRenewablePolicies(listPolicies())).toEqual([]);
    },
  );
});

describe("resolveTarget", () => {
  it("follows a policy to its newest version", () => {
    const previousVersionId = addPolicy().id;
    const renewal = addPolicy({ previousVersionId });

    const target = resolveTarget({ kind: "renewal", previousVersionId }, listPolicies());

    expect(target).toEqual({ kind: "renewal", previousVersionId: renewal.id });
  });

  it("drops a renewed policy that has been deleted", () => {
    const target = resolveTarget({ kind: "renewal", previousVersionId: crypto.randomUUID() }, []);

    expect(target).toEqual({ kind: "renewal" });
  });

  it("no longer replaces a policy that has since been read", () => {
    const replacePolicyId = addPolicy().id;

    const target = resolveTarget({ kind: "newPolicy", replacePolicyId }, listPolicies());

    expect(target).toEqual({ kind: "newPolicy" });
  });

  it("lets a renewal replace the failed renewal of its policy", () => {
    const { id } = addPolicy({ status: "failed", previousVersionId: addPolicy().id });
    const target = { kind: "renewal", previousVersionId: id, replacePolicyId: id };

    expect(resolveTarget(target, listPolicies())).toEqual(target);
  });
});

describe("findExceededLimit", () => {
  it.each([
    { kind: "newPolicy", policyCount: 0, usedPdfCount: 0, expectedLimit: null },
    { kind: "newPolicy", policyCount: 1, usedPdfCount: 1, expectedLimit: "policies" },
    { kind: "renewal", policyCount: 1, usedPdfCount: 4, expectedLimit: null },
    { kind: "renewal", policyCount: 2, usedPdfCount: 2, expectedLimit: "policies" },
    { kind: "documents", policyCount: 1, usedPdfCount: 5, expectedLimit: "pdfs" },
  ])(
    "gives $expectedLimit for a $kind PDF after $policyCount policies and $usedPdfCount PDFs",
    ({ kind, policyCount, usedPdfCount, expectedLimit }) => {
      const policies = Array.from({ length: policyCount }, () => addPolicy());
      const usage = { ...createFakeAccount().usage, pdfs: { used: usedPdfCount, limit: 5 } };
      const draft = { target: { kind }, files: [{ mimeType: "application/pdf" }] };

      expect(findExceededLimit(draft, { policies, usage })).toBe(expectedLimit);
    },
  );
});
