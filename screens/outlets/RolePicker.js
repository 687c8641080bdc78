import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ROLE_APPEARANCES } from "./roles";
import Card from "../../components/Card";
import Illustration from "../../components/Illustration";
import Text from "../../components/Text";
import { layout, sizes, spacing } from "../../theme";

const MIN_TILE_WIDTH = 86;

export default function RolePicker({ roles, value, onChange }) {
  const { t } = useTranslation("staff");
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View role="radiogroup" aria-label={t("team.role")} style={layout.wrappingRow}>
      {roles.map((role) => (
        <Card
          key={role}
          role="radio"
          aria-checked={role === value}
          selected={role === value}
          onPress={() => onChange(role)}
          style={[styles.tile, { flexBasis }]}
        >
          <Illustration name={ROLE_APPEARANCES[role].illustration} size={sizes.touchTarget} />
          <Text variant="chip" color={role === value ? "primaryDark" : "text"}>
            {t(`team.roles.${role}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,

    alignItems: "center",
    gap: 6,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});
