import { router } from "expo-router";
import { useAtom } from "jotai";
import type { ReactElement } from "react";

import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { MenuPicker } from "@/components/ui/menu-picker";
import { useExportAccount } from "@/hooks/use-account";
import { appearanceAtom, type AppearancePreference } from "@/libs/appearance";
import { HUES } from "@/libs/theme";

import { SettingsIcon } from "./settings-icon";

const APPEARANCE_LABELS: Record<AppearancePreference, string> = {
  system: "System",
  light: "Light",
  dark: "Dark",
};

const APPEARANCE_OPTIONS = (["system", "light", "dark"] as const).map((value) => ({
  value,
  label: APPEARANCE_LABELS[value],
}));

export function SettingsRows(): ReactElement {
  const [appearance, setAppearance] = useAtom(appearanceAtom);
  const accountExport = useExportAccount();
  return (
    <ListGroup>
      <ListRow
        title="Alerts & reminders"
        leading={<SettingsIcon name="notifications" hue={HUES.red} />}
        onPress={() => router.navigate("/alerts")}
      />
      <ListRow
        title="Household"
        leading={<SettingsIcon name="people" hue={HUES.green} />}
        onPress={() => router.navigate("/household")}
      />
      <ListRow
        title="Appearance"
        leading={<SettingsIcon name="contrast" hue={HUES.purple} />}
        trailing={
          <MenuPicker
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            valueLabel={APPEARANCE_LABELS[appearance]}
            onChange={(value) => void setAppearance(value)}
          />
        }
      />
      <ListRow
        title="Export my data"
        leading={<SettingsIcon name="download" hue={HUES.blue} />}
        onPress={accountExport.mutate}
        isBusy={accountExport.isPending}
      />
    </ListGroup>
  );
}
