import { LIMIT_MESSAGES } from "@/libs/error-messages";

import type { Draft } from "./draft";
import {
  countRemainingPdfs,
  findExceededLimit,
  isPolicyQuotaUsed,
  type AccountState,
  type UploadLimit,
} from "./upload-target";

interface PlanNotice {
  limit: UploadLimit;
  message: string;
  /** The draft can't be uploaded on this plan. */
  isBlocking: boolean;
}

function describePdfQuota({ usage }: AccountState): string {
  const remainingCount = countRemainingPdfs(usage);
  if (remainingCount > 0) return `${LIMIT_MESSAGES.pdfs} You have room for ${remainingCount}.`;
  return usage.pdfs.used === usage.pdfs.limit
    ? `${LIMIT_MESSAGES.pdfs} You've used them all, but you can still add photos.`
    : `${LIMIT_MESSAGES.pdfs} You have ${usage.pdfs.used}.`;
}

/** What a free user should know about their plan before they add files. */
export function getPlanNotice(
  draft: Pick<Draft, "target" | "files">,
  accountState: AccountState,
): PlanNotice | null {
  const limit = findExceededLimit(draft, accountState);
  if (limit === "policies") return { limit, message: LIMIT_MESSAGES.policies, isBlocking: true };
  if (limit === "pdfs" || countRemainingPdfs(accountState.usage) === 0) {
    return { limit: "pdfs", message: describePdfQuota(accountState), isBlocking: limit !== null };
  }
  if (
    draft.target.kind === "renewal" &&
    draft.files.length === 0 &&
    isPolicyQuotaUsed(accountState)
  ) {
    const message = "Renewals are free. A second policy needs Premium.";
    return { limit: "policies", message, isBlocking: false };
  }
  return null;
}
