import type { PolicyOverview, PolicyVersion } from "@/api/generated";

export function listVersions(policies: PolicyOverview[]): PolicyVersion[] {
  return policies.flatMap(({ versions }) => versions);
}

export function findPolicyByVersion(
  policies: PolicyOverview[],
  versionId: string | undefined,
): PolicyOverview | undefined {
  return policies.find(({ versions }) => versions.some(({ id }) => id === versionId));
}

export function findNewestReadyVersion({ versions }: PolicyOverview): PolicyVersion | undefined {
  return versions.find(({ status }) => status === "ready");
}
