import { View } from "react-native";

import { usePalette } from "../state/store";

export default function Divider({ vertical }) {
  return (
    <View style={{ alignSelf: "stretch", [vertical ? "width" : "height"]: 1, backgroundColor: usePalette().border }} />
  );
}
