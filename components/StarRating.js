import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import Touchable from "./Touchable";
import { layout, sizes } from "../theme";

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** Five stars, of which `starCount` are filled. With `onChange` they are radio buttons. */
export default function StarRating({ starCount, onChange, size = 16 }) {
  const { t } = useTranslation();
  const renderStar = (count) => (
    <Icon key={count} name={count <= starCount ? "star" : "star-outline"} size={size} color="primary" />
  );

  if (!onChange) {
    return (
      <View accessible role="img" aria-label={t("rating.stars", { starCount })} style={styles.row}>
        {STAR_COUNTS.map(renderStar)}
      </View>
    );
  }

  return (
    <View role="radiogroup" style={styles.row}>
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-checked={count === starCount}
          aria-label={t("rating.stars", { starCount: count })}
          onPress={() => onChange(count)}
          style={[layout.center, styles.button]}
        >
          {renderStar(count)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 2 },
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
});
