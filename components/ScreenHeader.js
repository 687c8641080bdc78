import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "./IconButton";
import Text from "./Text";
import { useBackHandler } from "../hooks/useBackHandler";
import { layout, sizes, spacing } from "../theme";

// The header does not scroll, so large text in it takes space from the content.
export const MAX_HEADER_FONT_SCALE = 1.3;

function BackButton({ onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = onBack ?? (() => navigation.goBack());

  useBackHandler(useIsFocused() && onBack !== undefined, goBack);

  return <IconButton icon="arrow-back" label={t("common.back")} onPress={goBack} />;
}

/** `onBack` replaces leaving the screen, for both the header's back button and Android's. */
export default function ScreenHeader({ title, subtitle, action, hasBackButton = true, onBack }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[layout.tightRow, styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.side}>{hasBackButton && <BackButton onBack={onBack} />}</View>
      <View style={layout.fill}>
        {title ? (
          <Text
            variant="title"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
