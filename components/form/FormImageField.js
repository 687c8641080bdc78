import { useController } from "react-hook-form";
import { View } from "react-native";

import { useHasLargeText } from "../../hooks/useHasLargeText";
import { layout } from "../../theme";
import ImageTile from "../ImageTile";
import Text from "../Text";

/** A react-hook-form field whose value is an uploaded image's URL, or null. */
export default function FormImageField({ control, name, addLabel, hint }) {
  const hasLargeText = useHasLargeText();
  const { field } = useController({ control, name });

  return (
    <View style={hasLargeText ? layout.stack : layout.row}>
      <ImageTile url={field.value} addLabel={addLabel} onChange={field.onChange} />
      <Text variant="caption" color="textMuted" style={!hasLargeText && layout.fill}>
        {hint}
      </Text>
    </View>
  );
}
