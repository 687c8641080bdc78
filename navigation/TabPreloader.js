import { useIsFetching } from "@tanstack/react-query";
import { useEffect, useState } from "react";

/** `useIsFetching` scans every query on each cache event, so this is mounted only while a callback is due. */
function IdleCallback({ onIdle }) {
  const isFetching = useIsFetching() > 0;

  useEffect(() => {
    if (isFetching) return undefined;
    const callbackId = requestIdleCallback(onIdle);
    return () => cancelIdleCallback(callbackId);
  }, [isFetching, onIdle]);

  return null;
}

/** Mounts the tabs `names` off screen, one at a time, while the app has nothing else to load or render. */
export default function TabPreloader({ names, onPreload }) {
  const [preloadedNames, setPreloadedNames] = useState([]);
  const nextName = names.find((name) => !preloadedNames.includes(name));

  function preloadNextTab() {
    onPreload(nextName);
    setPreloadedNames([...preloadedNames, nextName]);
  }

  return nextName ? <IdleCallback onIdle={preloadNextTab} /> : null;
}
