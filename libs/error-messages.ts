import type { ErrorCode, PlanLimit } from "@/api/generated";

export const NETWORK_ERROR_MESSAGE =
  "We can't reach Coverlight. Check your connection and try again.";

export const UNEXPECTED_ERROR_MESSAGE = "Something went wrong on our side. Please try again.";

export const LIMIT_MESSAGES: Record<PlanLimit, string> = {
  policies: "The free plan holds one policy, and you're using it.",
  pdfs: "The free plan holds up to 5 PDFs.",
  questions: "You've used this month's 10 free questions.",
  reminders: "The free plan has one reminder, and you're using it.",
  household: "Household sharing is part of Premium.",
};

/** A message about an uploaded file is a function of that file's name. */
export const API_ERROR_MESSAGES: Record<ErrorCode, string | ((fileName: string) => string)> = {
  invalid_request: "Something you entered isn't valid. Check it and try again.",
  invalid_period: "The end date must be after the start date.",
  code_invalid: "Code invalid or expired. Check it, or send a new one.",
  google_token_invalid: "Google couldn't confirm your account. Use your email address instead.",
  invite_invalid: "That invite code is wrong, used or expired. Check it, or ask for a new one.",
  receipt_invalid: "We couldn't confirm that purchase. Try Restore purchases.",
  unauthorized: "You've been signed out. Please sign in again.",
  forbidden: "Only the owner can do that.",
  limit_reached: "You've reached a limit of the free plan.",
  household_read_only: "Your household is read-only until its owner has Premium again.",
  google_not_configured:
    "Google sign-in isn't set up in this version. Use your email address instead.",
  purchases_unavailable: "Purchases aren't available yet.",
  not_found: "This has been deleted, or is no longer shared with you.",
  already_in_household: "You're already in a household. Leave it before you join another.",
  end_date_missing: "Add a renewal date to this policy first.",
  last_document: "A policy needs at least one document. Delete the policy instead.",
  no_previous_version: "There's no earlier version of this policy to compare with.",
  no_ready_policy: "There's no policy to ask about yet. Add one, or wait until it's been read.",
  policy_not_failed: "This policy is already being read, or is ready.",
  receipt_in_use: "That purchase belongs to another Coverlight account.",
  trial_used: "You've already had the free trial.",
  file_too_large: (fileName) => `${fileName} is over 20 MB. Choose a smaller copy.`,
  image_too_large: (fileName) => `${fileName} is too large a picture. Choose a smaller copy.`,
  too_many_files: "You can add up to 20 photos and 10 PDFs at a time.",
  too_many_pages: "A policy can have up to 500 pages.",
  too_many_scanned_pages: "A policy can have up to 100 photographed or scanned pages.",
  file_type_unsupported: (fileName) => `${fileName} isn't a PDF, JPEG or PNG.`,
  file_corrupt: (fileName) => `${fileName} is damaged and won't open. Try downloading it again.`,
  file_empty: (fileName) => `${fileName} has no pages.`,
  file_protected: (fileName) =>
    `${fileName} needs a password. Save a copy without one, or photograph its pages.`,
  question_too_long: "Keep your question to 500 characters.",
  rate_limited: "That's too many tries. Wait a few minutes, then try again.",
  too_many_uploads: "You've reached today's 50 uploads. Try again tomorrow.",
  internal_error: UNEXPECTED_ERROR_MESSAGE,
  mail_unavailable: "We couldn't send the email. Please try again in a moment.",
  service_unavailable: "Coverlight isn't available right now. Please try again in a moment.",
};
