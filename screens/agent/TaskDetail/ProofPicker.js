import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Illustration from "../../../components/Illustration";
import SectionHeader from "../../../components/SectionHeader";
import Text from "../../../components/Text";
import { colors, layout, radii, spacing } from "../../../theme";
import { capturePhoto } from "../../../utils/camera";
import { catchDeviceErrors } from "../../../utils/deviceErrors";

export default function ProofPicker({ photo, context, onChange }) {
  const { t } = useTranslation("staff");
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const title = t("agent.proof.title", { context });

  const pickPhoto = catchDeviceErrors(async () => {
    const result = await capturePhoto();
    setIsCameraDenied(result.isCameraDenied);
    if (result.asset) onChange(result.asset);
  });

  return (
    <>
      <SectionHeader title={title} />
      {photo ? (
        <View style={styles.preview}>
          <Image source={photo.uri} accessibilityLabel={title} style={StyleSheet.absoluteFill} />
          <Button small variant="secondary" icon="camera-outline" label={t("agent.proof.change")} onPress={pickPhoto} />
        </View>
      ) : (
        <Card onPress={pickPhoto} style={[layout.center, styles.placeholder]}>
          <Illustration name="camera" size={64} />
          <Text variant="label" color="primaryDark" align="center">
            {t(isCameraDenied ? "agent.proof.choose" : "agent.proof.take")}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {t(isCameraDenied ? "agent.proof.cameraDenied" : "agent.proof.hint", { context })}
          </Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: 2, minHeight: 170, borderStyle: "dashed", borderColor: colors.primary },
  preview: {
    alignItems: "flex-end",
    justifyContent: "flex-end",
    height: 220,
    padding: spacing.md,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
});
