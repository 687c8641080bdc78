import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import { usePalette } from "../state/store";
import { layout, radii, sizes, tones } from "../theme";

export default function IconTile({ icon, tone = "primary" }) {
  return (
    <View style={[styles.tile, layout.center, { backgroundColor: usePalette()[tones[tone].fill] }]}>
      <Icon name={icon} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.tile },
});
