import { useEffect, useState } from "react";

/** Returns the time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useCurrentTime(intervalMs = 30_000) {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return currentTime;
}
