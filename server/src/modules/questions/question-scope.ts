import type { AnswerablePolicy } from "../../analysis/answering/answering.types.ts";
import type { IsoDate } from "../../analysis/policy.types.ts";
import type { Database } from "../../db/database.ts";
import type { PolicyRow } from "../../db/schema/policies.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/api-error.ts";
import { getVisiblePolicy, listVisibleChains } from "../policies/policy-access.ts";
import {
  findCurrentVersion,
  isReady,
  listEarlierVersions,
  type ChainedPolicy,
} from "../policies/policy-chains.ts";
import type { User } from "../users/users.service.ts";
import { loadPolicyIndexes } from "./policy-index-cache.ts";

interface QuestionScope {
  policies: AnswerablePolicy[];
  /** True when the scope has a policy that the household shares, so its owner's plan pays for the question. */
  isPaidByHousehold: boolean;
}

async function listCurrentPolicies(
  db: Database,
  user: User,
  today: IsoDate,
): Promise<ChainedPolicy[]> {
  const chains = await listVisibleChains(db, user);
  return chains.flatMap((chain) => {
    const policy = findCurrentVersion(chain, today);
    return policy ? [{ chain, policy }] : [];
  });
}

/** A renewal is often only a schedule. Finds the earlier version that has the wording which it lacks. */
function findWordingVersion(chainedPolicy: ChainedPolicy): PolicyRow | undefined {
  const earlierVersions = listEarlierVersions(chainedPolicy).filter(isReady);
  for (const kind of ["booklet", "summary"] as const) {
    if (chainedPolicy.policy.documentKinds.includes(kind)) return undefined;
    const version = earlierVersions.find(({ documentKinds }) => documentKinds.includes(kind));
    if (version) return version;
  }
  return undefined;
}

async function loadAnswerablePolicies(
  { db, policyIndexCache }: Dependencies,
  chainedPolicies: ChainedPolicy[],
): Promise<AnswerablePolicy[]> {
  const pairs = chainedPolicies.map(
    (chainedPolicy) => [chainedPolicy.policy, findWordingVersion(chainedPolicy)] as const,
  );
  const indexes = await loadPolicyIndexes(
    db,
    policyIndexCache,
    pairs.flat().filter((policy) => policy !== undefined),
  );
  return pairs.flatMap(([profile, wordingVersion]) => {
    const index = indexes.get(profile.id);
    const previousVersionIndex = (wordingVersion && indexes.get(wordingVersion.id)) ?? null;
    return index ? [{ profile, index, previousVersionIndex }] : [];
  });
}

/** Loads the ready policies that a question is about: one, or the current version of each visible chain. */
export async function loadQuestionScope(
  dependencies: Dependencies,
  user: User,
  scopePolicyId: string | null | undefined,
  today: IsoDate,
): Promise<QuestionScope> {
  const { db } = dependencies;
  const requestedPolicies = scopePolicyId
    ? [await getVisiblePolicy(db, user, scopePolicyId)]
    : await listCurrentPolicies(db, user, today);
  const readyPolicies = requestedPolicies.filter(({ policy }) => isReady(policy));
  const ownPolicies = readyPolicies.filter(({ chain }) => chain.ownerId === user.id);
  const allowedPolicies = user.household?.isReadOnly ? ownPolicies : readyPolicies;
  if (allowedPolicies.length === 0 && readyPolicies.length > 0) {
    throw new ApiError("household_read_only", "the household's owner is on the free plan");
  }
  return {
    policies: await loadAnswerablePolicies(dependencies, allowedPolicies),
    isPaidByHousehold: allowedPolicies.length > ownPolicies.length,
  };
}
