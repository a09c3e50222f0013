import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PolicyOverview, Reminder } from "@/api/generated";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { PolicyTypeIcon } from "@/components/ui/policy-type-icon";
import { TextLink } from "@/components/ui/text-link";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSaveReminder } from "@/hooks/use-reminders";
import type { ReminderSettings } from "@/libs/alerts/reminder-requests";
import {
  chooseLeadDays,
  describeReminder,
  explainInactiveReminder,
  LEAD_DAY_OPTIONS,
} from "@/libs/alerts/reminders";
import { useServices } from "@/libs/services/services-context";
import { SPACING } from "@/libs/theme";

const LEAD_DAY_LABELS = LEAD_DAY_OPTIONS.map((leadDays) => `${leadDays} days`);

interface ReminderCardProps {
  policy: PolicyOverview;
  reminder: Reminder | undefined;
  now: Date;
}

export function ReminderCard({ policy, reminder, now }: ReminderCardProps): ReactElement {
  const { Switch, SegmentedControl } = useServices();
  const isOnline = useIsOnline();
  const save = useSaveReminder();

  const savedSettings: ReminderSettings = {
    policyId: policy.id,
    enabled: reminder?.enabled ?? false,
    leadDays: reminder?.leadDays ?? chooseLeadDays(policy.endDate, now),
  };
  // The controls show a change while it is being saved, and go back if the server refuses it.
  const settings = save.isPending ? save.variables : savedSettings;
  const explanation = reminder && explainInactiveReminder(reminder, now);
  const addDateAction =
    !policy.endDate && policy.isOwner
      ? {
          label: "Add date",
          accessibilityLabel: `Add date for ${policy.name}`,
          onPress: () => router.navigate(`/edit-policy?policyId=${policy.id}&field=endDate`),
        }
      : undefined;

  return (
    <Card style={styles.card}>
      <ListRow
        title={policy.name}
        subtitle={describeReminder(policy, reminder, now)}
        leading={<PolicyTypeIcon type={policy.type} subtype={policy.subtype} />}
        trailing={
          policy.endDate || settings.enabled ? (
            <Switch
              accessibilityLabel={`Reminder for ${policy.name}`}
              value={settings.enabled}
              disabled={!isOnline}
              onValueChange={(enabled) => save.mutate({ ...settings, enabled })}
            />
          ) : (
            addDateAction && <TextLink {...addDateAction} />
          )
        }
      />
      {settings.enabled && (
        <View style={styles.options}>
          {policy.endDate && (
            <SegmentedControl
              labels={LEAD_DAY_LABELS}
              selectedIndex={LEAD_DAY_OPTIONS.indexOf(settings.leadDays)}
              disabled={!isOnline}
              onChange={(index) => save.mutate({ ...settings, leadDays: LEAD_DAY_OPTIONS[index] })}
            />
          )}
          {explanation && (
            <Banner tone="warning" icon="time" message={explanation} action={addDateAction} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
  options: { gap: SPACING.cardGap, paddingBottom: 12 },
});
