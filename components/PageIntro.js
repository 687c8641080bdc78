import { StyleSheet, View } from "react-native";

import Illustration from "./Illustration";
import Text from "./Text";
import { spacing } from "../theme";

/** The large question that opens a step of sign-in or setup. */
export default function PageIntro({ illustration, title, message }) {
  return (
    <View style={styles.intro}>
      {illustration && <Illustration name={illustration} size={72} />}
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingTop: spacing.sm },
});
