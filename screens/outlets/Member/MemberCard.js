import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { toast } from "sonner-native";

import Avatar from "../../../components/Avatar";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import IconButton from "../../../components/IconButton";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useMemberAction } from "../../../hooks/useMembers";
import { layout } from "../../../theme";
import { callPhone } from "../../../utils/phone";

export default function MemberCard({ member }) {
  const { t } = useTranslation("staff");
  const { formatDayAndTime } = useFormatters();
  const resendInvite = useMemberAction("resendInvite", { onSuccess: () => toast.success(t("team.inviteSent")) });
  const isInvited = member.status === "invited";

  return (
    <Card>
      <View style={layout.row}>
        <Avatar name={member.name || member.email} size={56} />
        <View style={layout.fill}>
          <Text variant="heading">{member.name || t(`team.roles.${member.role}`)}</Text>
          <Text variant="caption" color="textMuted" selectable>
            {member.email}
          </Text>
          {isInvited && (
            <Text variant="captionStrong" color="warning">
              {t("team.invitedAt", { time: formatDayAndTime(member.invitedAt) })}
            </Text>
          )}
        </View>
        {member.phone ? (
          <IconButton
            icon="call-outline"
            variant="tint"
            label={t("common.call")}
            onPress={() => callPhone(member.phone)}
          />
        ) : null}
      </View>
      {isInvited && (
        <Button
          small
          variant="tint"
          icon="mail-outline"
          label={t("team.resend")}
          loading={resendInvite.isPending}
          onPress={() => resendInvite.mutate({ memberId: member.id })}
        />
      )}
    </Card>
  );
}
