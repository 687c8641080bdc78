import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import Photo from "./Photo";
import Text from "./Text";
import Touchable from "./Touchable";
import { useImageUpload } from "../hooks/useImageUpload";
import { colors, layout, radii, spacing } from "../theme";
import Spinner from "./Spinner";

const TILE_SIZE = 96;

/** Shows the image at `url` with a remove button, or an upload button named `addLabel` when `url` is empty. */
export default function ImageTile({ url, addLabel, onChange }) {
  const { t } = useTranslation("staff");
  const { pickImage, isUploading } = useImageUpload(onChange);

  if (url) {
    return (
      <View style={styles.tile}>
        <Photo url={url} size={TILE_SIZE} />
        <Touchable
          aria-label={t("forms.removeImage")}
          hitSlop={10}
          onPress={() => onChange(null)}
          style={[styles.removeButton, layout.center]}
        >
          <Icon name="close" size={16} color="onPrimary" />
        </Touchable>
      </View>
    );
  }

  return (
    <Touchable disabled={isUploading} onPress={pickImage} style={[styles.tile, styles.addButton, layout.center]}>
      {isUploading ? <Spinner /> : <Icon name="camera-outline" size={26} color="primaryDark" />}
      <Text variant="captionStrong" color="primaryDark" align="center" maxFontSizeMultiplier={1.5}>
        {addLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, minHeight: TILE_SIZE },
  addButton: {
    gap: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  removeButton: {
    position: "absolute",
    top: 5,
    end: 5,
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.neutral,
  },
});
