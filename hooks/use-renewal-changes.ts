import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { RenewalChanges } from "@/api/generated";
import { getRenewalChangesOptions } from "@/api/generated/@tanstack/react-query.gen";

export function useRenewalChanges(policyId: string): UseQueryResult<RenewalChanges> {
  return useQuery(getRenewalChangesOptions({ path: { id: policyId } }));
}
