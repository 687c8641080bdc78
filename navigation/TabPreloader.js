import { useIsFetching } from "@tanstack/react-query";
import { useEffect, useState } from "react";

/** Mounts the tabs `names` off screen, one at a time, while the app has nothing else to load or render. */
export default function TabPreloader({ names, onPreload }) {
  const [preloadedNames, setPreloadedNames] = useState([]);
  const isFetching = useIsFetching() > 0;
  const nextName = names.find((name) => !preloadedNames.includes(name));

  useEffect(() => {
    if (!nextName || isFetching) return undefined;
    const callbackId = requestIdleCallback(() => {
      onPreload(nextName);
      setPreloadedNames((previousNames) => [...previousNames, nextName]);
    });
    return () => cancelIdleCallback(callbackId);
  }, [nextName, isFetching, onPreload]);

  return null;
}
