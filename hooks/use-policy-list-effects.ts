import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import type { PolicyVersion } from "@/api/generated";
import { reportError } from "@/libs/crash-reports";
import { playHaptic } from "@/libs/haptics";
import { useServices } from "@/libs/services/services-context";

import { usePolicies } from "./use-policies";

/** Brings the rest of the device up to date when a policy has been read, has failed or is gone. */
export function usePolicyListEffects(): void {
  const { pageStore } = useServices();
  const queryClient = useQueryClient();
  const { data: policies } = usePolicies();
  const previousVersionsRef = useRef<PolicyVersion[]>([]);

  useEffect(() => {
    if (!policies) return;
    const versions = policies.flatMap((policy) => policy.versions);
    const statusById = new Map(versions.map(({ id, status }) => [id, status]));
    const changedVersions = previousVersionsRef.current.filter(
      ({ id, status }) => statusById.get(id) !== status,
    );
    previousVersionsRef.current = versions;

    pageStore.retainPolicies([...statusById.keys()]).catch(reportError);
    if (changedVersions.length > 0) void queryClient.invalidateQueries();
    if (changedVersions.some(({ id }) => statusById.get(id) === "ready")) playHaptic("success");
  }, [policies, pageStore, queryClient]);
}
