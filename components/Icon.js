import Ionicons from "@expo/vector-icons/Ionicons";

import { usePalette } from "../state/store";

export default function Icon({ name, size = 22, color = "text" }) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
