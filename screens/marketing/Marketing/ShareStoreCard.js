import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import QrCodeSheet from "./QrCodeSheet";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import IconButton from "../../../components/IconButton";
import Illustration from "../../../components/Illustration";
import Text from "../../../components/Text";
import { useShareStore } from "../../../hooks/useShareStore";
import { colors, layout, spacing } from "../../../theme";

export default function ShareStoreCard() {
  const { t } = useTranslation("staff");
  const { storeUrl, shareStore, copyStoreLink } = useShareStore();
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);

  return (
    <Card style={[layout.tightRow, styles.card]}>
      <View style={styles.content}>
        <Text variant="heading" role="heading">
          {t("marketing.shareTitle")}
        </Text>
        <Text variant="caption" color="textMuted">
          {t("marketing.shareHint")}
        </Text>
        <View style={[layout.wrappingRow, styles.actions]}>
          <Button small icon="share-outline" label={t("common.share")} onPress={shareStore} />
          <IconButton icon="copy-outline" label={t("marketing.copyLink")} onPress={copyStoreLink} />
          <IconButton icon="qr-code-outline" label={t("marketing.qrCode")} onPress={() => setIsQrCodeOpen(true)} />
        </View>
      </View>
      <View style={[layout.fill, styles.illustrationFrame]}>
        <Illustration name="campaigns" size={null} style={styles.illustration} />
      </View>
      {storeUrl && <QrCodeSheet storeUrl={storeUrl} visible={isQrCodeOpen} onClose={() => setIsQrCodeOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 6, backgroundColor: colors.primaryTint },
  content: { flexShrink: 1, gap: 2 },
  actions: { marginTop: spacing.sm },
  illustrationFrame: { alignItems: "flex-end" },
  illustration: { width: "100%", maxWidth: 88, aspectRatio: 1 },
});
