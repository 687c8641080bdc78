import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "./IconButton";
import Text from "./Text";
import { layout } from "../theme";

/** The back button and title inside the `GradientHeader` of a screen that is not a tab. */
export default function GradientTitleBar({ title, trailing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={layout.row}>
      <IconButton icon="arrow-back" variant="onPrimary" label={t("common.back")} onPress={() => navigation.goBack()} />
      <Text variant="title" color="onPrimary" role="heading" numberOfLines={1} style={layout.fill}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}
