// The points that wait for upload. Each has its own storage key, so an append never rewrites the queue.
import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY_PREFIX = "awning.point.";
export const BATCH_POINT_COUNT = 200;
// About 14 hours of points. Beyond that the oldest are dropped, to stay within Android's storage quota.
export const MAX_QUEUED_POINT_COUNT = 10_000;

let pendingFlush = null;

/** Returns the keys in capture order, since ISO timestamps sort as text. */
async function listKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)).sort();
}

async function removeKeys(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Returns the keys of the points that a validation error names, or every key if it names no point. */
function listRefusedKeys(keys, { fields = [] }) {
  const refusedKeys = keys.filter((_, index) => fields.some((field) => field.startsWith(`points.${index}.`)));
  return refusedKeys.length > 0 ? refusedKeys : keys;
}

async function uploadBatches(uploadPoints) {
  while (true) {
    const keys = (await listKeys()).slice(0, BATCH_POINT_COUNT);
    if (keys.length === 0) return;
    const points = (await AsyncStorage.multiGet(keys)).map(([, value]) => JSON.parse(value));
    try {
      await uploadPoints(points);
      await removeKeys(keys);
    } catch (error) {
      if (error.code !== "validation_failed") throw error;
      await removeKeys(listRefusedKeys(keys, error.params));
    }
  }
}

/** @param {{lat: number, lon: number, at: string}[]} points */
export async function enqueuePoints(points) {
  if (points.length === 0) return;
  await AsyncStorage.multiSet(points.map((point) => [KEY_PREFIX + point.at, JSON.stringify(point)]));
  await removeKeys((await listKeys()).slice(0, -MAX_QUEUED_POINT_COUNT));
}

/**
 * Passes the queue to `uploadPoints` in batches, oldest first, and removes each batch once it is accepted.
 * A call during a flush joins that flush. If an upload fails, the flush rejects and its points stay queued.
 */
export function flushQueue(uploadPoints) {
  pendingFlush ??= uploadBatches(uploadPoints).finally(() => {
    pendingFlush = null;
  });
  return pendingFlush;
}

export async function clearQueue() {
  await removeKeys(await listKeys());
}
