import { ActivityIndicator } from "react-native";

import { usePalette } from "../state/store";

/** A decorative activity indicator. `color` is a palette token. */
export default function Spinner({ color = "primary" }) {
  return <ActivityIndicator color={usePalette()[color]} aria-hidden />;
}
