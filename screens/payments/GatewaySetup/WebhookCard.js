import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import IconButton from "../../../components/IconButton";
import SectionHeader from "../../../components/SectionHeader";
import Text from "../../../components/Text";
import { colors, layout, radii, spacing } from "../../../theme";
import { copyToClipboard } from "../../../utils/clipboard";

export default function WebhookCard({ gateway }) {
  const { t } = useTranslation("staff");
  const copyWebhookUrl = () => copyToClipboard(gateway.webhookUrl, t("gatewaySetup.webhookCopied"));

  return (
    <>
      <SectionHeader title={t("gatewaySetup.webhookTitle")} />
      <Card>
        <Text color="textMuted">{t("gatewaySetup.webhookMessage", { gateway: gateway.label })}</Text>
        <View style={[layout.tightRow, styles.address]}>
          <Text variant="caption" selectable style={styles.url}>
            {gateway.webhookUrl}
          </Text>
          <IconButton
            icon="copy-outline"
            variant="tint"
            label={t("gatewaySetup.copyWebhook")}
            onPress={copyWebhookUrl}
          />
        </View>
        <Text variant="label">{t("gatewaySetup.webhookEvents")}</Text>
        <View style={[layout.wrappingRow, styles.events]}>
          {gateway.webhookEvents.map((eventName) => (
            <Badge key={eventName} label={eventName} />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  address: {
    padding: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  url: { flex: 1, minWidth: 0 },
  events: { gap: 6, marginTop: -spacing.xs },
});
