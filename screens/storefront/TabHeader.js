import { View } from "react-native";

import GradientHeader from "../../components/GradientHeader";
import Photo from "../../components/Photo";
import { MAX_HEADER_FONT_SCALE } from "../../components/ScreenHeader";
import Text from "../../components/Text";
import { useStore } from "../../state/store";
import { layout, sizes } from "../../theme";

/** The header of a storefront tab. `leading` and `subtitle` default to the store's logo and name. */
export default function TabHeader({ leading, title, subtitle, action }) {
  const store = useStore();

  return (
    <GradientHeader>
      <View style={layout.row}>
        {leading ?? <Photo url={store.logoUrl} size={sizes.touchTarget} />}
        <View style={layout.fill}>
          <Text variant="title" color="onPrimary" role="heading" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {subtitle ?? store.name}
          </Text>
        </View>
        {action}
      </View>
    </GradientHeader>
  );
}
