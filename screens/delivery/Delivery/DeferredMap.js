import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useAdapters } from "../../../state/adapters";

/** A `MapView` that mounts on its tab's first visit. Off screen, a native map has no size to frame its markers in. */
export default function DeferredMap(props) {
  const { MapView } = useAdapters();
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  useFocusEffect(useCallback(() => setHasBeenFocused(true), []));

  return hasBeenFocused && <MapView {...props} />;
}
