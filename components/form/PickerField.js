import { View } from "react-native";

import FieldFrame from "./FieldFrame";
import { layout } from "../../theme";
import Icon from "../Icon";
import Text from "../Text";

/** A field that shows `valueText` or `placeholder`, and opens a picker when pressed. */
export default function PickerField({ valueText, placeholder = "", icon = "chevron-down", ...frameProps }) {
  return (
    <FieldFrame valueText={valueText || placeholder} {...frameProps}>
      <View style={layout.fill}>
        <Text variant="input" color={valueText ? "text" : "textMuted"} numberOfLines={1}>
          {valueText || placeholder}
        </Text>
      </View>
      <Icon name={icon} size={18} />
    </FieldFrame>
  );
}
