import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";

import type { Invite } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { SectionLabel } from "@/components/ui/section-label";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { formatDate } from "@/libs/format";
import { playHaptic } from "@/libs/haptics";
import { createInviteMessage, formatInviteCode } from "@/libs/invites";
import { useServices } from "@/libs/services/services-context";

import { CreateInviteButton } from "./create-invite-button";

export function InviteSection({ invite }: { invite: Invite | null }): ReactElement {
  return (
    <>
      <SectionLabel>Invite someone</SectionLabel>
      {invite ? (
        <InviteCard invite={invite} />
      ) : (
        <Card style={styles.card}>
          <AppText variant="callout" color="textMuted" align="center">
            Each invite lets one person join for free.
          </AppText>
          <CreateInviteButton variant="tinted" size="compact" />
        </Card>
      )}
    </>
  );
}

function InviteCard({ invite }: { invite: Invite }): ReactElement {
  const { shareText } = useServices();
  const buttonStyle = useIsNarrow() ? styles.contentWidthButton : styles.equalWidthButton;
  const { mutate: shareInvite } = useMutation({
    mutationFn: () => shareText("Your Coverlight invite", createInviteMessage(invite)),
  });
  const { mutate: copyCode } = useMutation({
    mutationFn: () => setStringAsync(invite.code),
    onSuccess: () => {
      playHaptic("success");
      toast.success("Code copied");
    },
  });

  return (
    <Card style={styles.card}>
      <View>
        <AppText
          variant="code"
          align="center"
          aria-label={`Invite code ${[...invite.code].join(" ")}`}
        >
          {formatInviteCode(invite.code)}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          Works once, until {formatDate(invite.expiresAt, "dayMonthLong")}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Copy"
          icon="copy-outline"
          variant="tinted"
          size="compact"
          onPress={copyCode}
          style={buttonStyle}
        />
        <Button
          label="Share invite"
          icon="share-outline"
          size="compact"
          onPress={shareInvite}
          style={buttonStyle}
        />
      </View>
      <CreateInviteButton
        label="Invite another person"
        icon="add"
        variant="plain"
        size="compact"
        style={styles.nextInviteButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  nextInviteButton: { marginVertical: -10 },
  equalWidthButton: { flex: 1 },
  contentWidthButton: { flexGrow: 1 },
});
