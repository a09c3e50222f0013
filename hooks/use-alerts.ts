import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Alert } from "@/api/generated";
import { listAlertsOptions } from "@/api/generated/@tanstack/react-query.gen";

export function useAlerts(): UseQueryResult<Alert[]> {
  return useQuery({ ...listAlertsOptions(), select: ({ alerts }) => alerts });
}
