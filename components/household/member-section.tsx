import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Household, HouseholdMember } from "@/api/generated";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section-label";
import { useRemoveMember } from "@/hooks/use-household";
import { formatDate, joinCaption } from "@/libs/format";
import type { MenuAction } from "@/libs/services/controls";
import { useServices } from "@/libs/services/services-context";
import { MIN_TARGET_SIZE_PT } from "@/libs/theme";

interface MemberSectionProps {
  household: Household;
  ownUserId: string;
}

export function MemberSection({ household, ownUserId }: MemberSectionProps): ReactElement {
  return (
    <>
      <SectionLabel>Members</SectionLabel>
      <ListGroup>
        {household.members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            isSelf={member.userId === ownUserId}
            isRemovable={household.role === "owner" && member.role === "member"}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface MemberRowProps {
  member: HouseholdMember;
  isSelf: boolean;
  isRemovable: boolean;
}

function MemberRow({ member, isSelf, isRemovable }: MemberRowProps): ReactElement {
  const { Menu, confirmAction } = useServices();
  const removal = useRemoveMember(member.userId);
  const isOwner = member.role === "owner";
  const status = isOwner ? "Owner" : `Joined ${formatDate(member.joinedAt)}`;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Remove this member?",
      message: `${member.email} loses your household's policies and their answers about them. You stop seeing the policies they shared.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  const removeAction: MenuAction = {
    id: "remove",
    title: "Remove from household",
    systemImage: "person.badge.minus",
    isDestructive: true,
    onPress: confirmRemoval,
  };

  return (
    <ListRow
      title={member.email}
      isSingleLine
      subtitle={joinCaption(isSelf && "You", status)}
      leading={<Avatar email={member.email} tone={isOwner ? "accent" : "success"} />}
      isBusy={removal.isPending}
      trailing={
        isRemovable && (
          <Menu accessibilityLabel={`Actions for ${member.email}`} actions={[removeAction]}>
            <View style={styles.menuTrigger}>
              <Icon name="ellipsis-horizontal" color="textMuted" />
            </View>
          </Menu>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  menuTrigger: {
    width: MIN_TARGET_SIZE_PT,
    height: MIN_TARGET_SIZE_PT,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
