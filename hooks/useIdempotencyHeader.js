import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** Returns a request parameter that lasts as long as the component, so that a retry never creates a second record. */
export function useIdempotencyHeader() {
  const [idempotencyKey] = useState(randomUUID);
  return { "Idempotency-Key": idempotencyKey };
}
