import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "./IconButton";
import Text from "./Text";
import { layout, sizes, spacing } from "../theme";

export default function ScreenHeader({ title, subtitle, action, hasBackButton = true, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[layout.tightRow, styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.side}>
        {hasBackButton && (
          <IconButton icon="arrow-back" label={t("common.back")} onPress={onBack ?? (() => navigation.goBack())} />
        )}
      </View>
      <View style={layout.fill}>
        {title ? (
          <Text variant="title" role="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textMuted" align="center" numberOfLines={2}>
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
