import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Account } from "@/api/generated";
import { getAccountOptions } from "@/api/generated/@tanstack/react-query.gen";

export function useAccount(): UseQueryResult<Account> {
  return useQuery(getAccountOptions());
}
