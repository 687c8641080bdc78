import { useEffect, useRef } from "react";

const DEBOUNCE_MS = 200;
// FlashList's own delay still reports every row that a steady scroll passes.
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

/** Returns the `FlashList` props that call `onItemVisible` with each item in view once scrolling has paused. */
export function useViewabilityProps(onItemVisible) {
  const timerRef = useRef(null);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function scheduleReport({ viewableItems }) {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => viewableItems.forEach(({ item }) => item && onItemVisible(item)), DEBOUNCE_MS);
  }

  return onItemVisible ? { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged: scheduleReport } : {};
}
