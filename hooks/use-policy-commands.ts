import { router } from "expo-router";
import { toast } from "sonner-native";

import type { Policy } from "@/api/generated";
import { shiftIsoDate } from "@/libs/calendar-dates";
import { formatDate } from "@/libs/format";
import { describeVersionPeriod } from "@/libs/policies/policy-labels";
import { canEndOn } from "@/libs/policies/policy-state";
import { useServices } from "@/libs/services/services-context";

import { useAccount } from "./use-account";
import { useDeletePolicy, useUpdatePolicy } from "./use-policies";
import { useToday } from "./use-today";

const DELETION_CONSEQUENCES =
  "Its documents, answers, insights and savings go too. This can't be undone.";

interface PolicyCommands {
  isPending: boolean;
  canMarkEnded: boolean;
  markEnded: () => Promise<void>;
  unlinkRenewal: () => Promise<void>;
  toggleSharing: () => void;
  deleteVersion: () => Promise<void>;
  deleteAllVersions: () => Promise<void>;
}

/** The changes to a policy that need no form, each with its confirmation. */
export function usePolicyCommands(policy: Policy): PolicyCommands {
  const { confirmAction } = useServices();
  const { data: account } = useAccount();
  const update = useUpdatePolicy(policy.id);
  const deletion = useDeletePolicy(policy.id);
  const yesterday = shiftIsoDate(useToday(), -1);

  async function markEnded(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Mark “${policy.name}” as ended?`,
      message: `Its end date becomes ${formatDate(yesterday)}. Its documents and savings stay. This doesn't cancel it with your insurer.`,
      confirmLabel: "Mark as ended",
    });
    if (isConfirmed) update.mutate({ endDate: yesterday });
  }

  async function unlinkRenewal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Unlink this renewal?",
      message: "It becomes a separate policy, and is no longer compared with the earlier one.",
      confirmLabel: "Unlink",
    });
    if (isConfirmed) update.mutate({ previousVersionId: null });
  }

  function toggleSharing(): void {
    if (!account?.household) return router.navigate("/household");
    const isShared = policy.householdId === null;
    const message = isShared ? "Shared with your household" : "Only you can see this policy now";
    update.mutate({ isShared }, { onSuccess: () => toast.success(message) });
  }

  async function confirmDeletion(
    versions: "one" | "all",
    title: string,
    scope: string,
  ): Promise<void> {
    const message = `${scope} ${DELETION_CONSEQUENCES}`.trim();
    const isConfirmed = await confirmAction({
      title,
      message,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(versions, { onSuccess: () => router.dismissTo("/") });
  }

  return {
    isPending: update.isPending || deletion.isPending,
    canMarkEnded: canEndOn(policy, yesterday),
    markEnded,
    unlinkRenewal,
    toggleSharing,
    deleteVersion: () =>
      confirmDeletion(
        "one",
        `Delete this version of “${policy.name}”?`,
        `${describeVersionPeriod(policy)}.`,
      ),
    deleteAllVersions: () =>
      confirmDeletion(
        "all",
        `Delete “${policy.name}”?`,
        policy.versions.length > 1 ? `It has ${policy.versions.length} versions.` : "",
      ),
  };
}
