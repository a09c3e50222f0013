import type { ReactElement } from "react";

import { AccountActions } from "@/components/settings/account-actions";
import { AccountCard, AccountCardFallback } from "@/components/settings/account-card";
import { SettingsRows } from "@/components/settings/settings-rows";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { TabScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { SectionFootnote } from "@/components/ui/section-label";
import { useAccount } from "@/hooks/use-account";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { NO_ADVICE_NOTICE } from "@/libs/notices";

export default function SettingsScreen(): ReactElement {
  const query = useAccount();
  const refresh = usePullToRefresh(query.refetch);
  return (
    <TabScreen title="Settings">
      <ScrollContent refresh={refresh}>
        <OfflineBanner message="You're offline. Connect to export or delete your data." />
        {query.data ? <AccountCard account={query.data} /> : <AccountCardFallback query={query} />}
        <SettingsRows />
        <AccountActions />
        <SectionFootnote>{NO_ADVICE_NOTICE}</SectionFootnote>
      </ScrollContent>
    </TabScreen>
  );
}
