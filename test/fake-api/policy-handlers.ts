import { http, HttpResponse } from "msw";

import type { Policy } from "@/api/generated";
import { zListPoliciesResponse } from "@/api/generated/zod.gen";
import { createFakePolicyStore } from "@/dev/policies.fake";

import { createErrorResponse } from "./responses";

export const fakePolicies = createFakePolicyStore();

function createPolicyResponse(policy: Policy | undefined) {
  return policy ? HttpResponse.json(policy) : createErrorResponse(404, "not_found");
}

export function createPolicyHandlers() {
  fakePolicies.clearPolicies();

  return [
    http.get("*/policies", () =>
      HttpResponse.json(zListPoliciesResponse.parse({ policies: fakePolicies.listPolicies() })),
    ),
    http.post("*/policies", () =>
      createPolicyResponse(fakePolicies.processPolicy(fakePolicies.addPolicy().id)),
    ),
    http.get("*/policies/:id", ({ params }) =>
      createPolicyResponse(fakePolicies.findPolicy(params.id)),
    ),
    http.patch("*/policies/:id", async ({ params, request }) =>
      createPolicyResponse(fakePolicies.updatePolicy(params.id, await request.json())),
    ),
    http.post("*/policies/:id/retry", ({ params }) =>
      createPolicyResponse(fakePolicies.processPolicy(params.id)),
    ),
    http.post("*/policies/:id/documents", ({ params }) =>
      createPolicyResponse(fakePolicies.processPolicy(params.id)),
    ),
    http.delete("*/policies/:id", ({ params, request }) => {
      const policy = fakePolicies.findPolicy(params.id);
      const deletesChain = new URL(request.url).searchParams.get("versions") === "all";
      for (const { id } of deletesChain ? policy.versions : [policy]) fakePolicies.deletePolicy(id);
      return new HttpResponse(null, { status: 204 });
    }),
  ];
}
