import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { toast } from "sonner-native";

import { buildPosterHtml } from "./buildPosterHtml";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Sheet from "../../../components/Sheet";
import Text from "../../../components/Text";
import { useAdapters } from "../../../state/adapters";
import { useStore } from "../../../state/store";
import { spacing } from "../../../theme";

const QR_CODE_SIZE = 200;

export default function QrCodeSheet({ storeUrl, visible, onClose }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const { printer } = useAdapters();
  const qrCodeRef = useRef(null);

  function printPoster() {
    qrCodeRef.current.toDataURL((qrCodeBase64) =>
      printer
        .printHtml(buildPosterHtml(t, store, storeUrl, qrCodeBase64))
        .catch(() => toast.error(t("marketing.printFailed"))),
    );
  }

  return (
    <Sheet visible={visible} title={t("marketing.qrCodeTitle")} onClose={onClose}>
      <Text color="textMuted" align="center">
        {t("marketing.qrCodeHint")}
      </Text>
      <Card accessible role="img" aria-label={t("marketing.qrCode")} style={styles.frame}>
        <QRCode
          value={storeUrl}
          size={QR_CODE_SIZE}
          getRef={(svg) => {
            qrCodeRef.current = svg;
          }}
        />
      </Card>
      <Text variant="captionStrong" color="primaryDark" align="center" selectable>
        {storeUrl}
      </Text>
      <Button icon="print-outline" label={t("marketing.printPoster")} onPress={printPoster} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", padding: spacing.xl },
});
