import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import ListRow from "./ListRow";
import { usePalette } from "../state/store";
import { colors, layout, radii } from "../theme";

/** A `ListRow` with a radio button, or a checkbox when `multiple`. */
export default function ChoiceRow({ selected = false, multiple, ...props }) {
  const { primary } = usePalette();
  const selectedStyle = multiple
    ? { borderColor: primary, backgroundColor: primary }
    : { borderColor: primary, borderWidth: 7 };

  return (
    <ListRow
      role={multiple ? "checkbox" : "radio"}
      aria-checked={selected}
      trailing={
        <View style={[styles.mark, layout.center, multiple && styles.checkbox, selected && selectedStyle]}>
          {multiple && selected && <Icon name="checkmark" size={16} color="onPrimary" />}
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, borderRadius: radii.full, borderWidth: 1.5, borderColor: colors.textMuted },
  checkbox: { borderRadius: 7 },
});
