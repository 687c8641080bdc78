const isSection = (value) => typeof value === "object" && !Array.isArray(value);

/** Returns a copy of `strings` in which `key_{variant}` replaces `key`, and `key_{variant}_one` replaces `key_one`. */
export function promoteVariants(strings, variant) {
  const suffixPattern = new RegExp(`_${variant}(?=(_(zero|one|two|few|many|other))?$)`);
  const entries = Object.entries(strings).map(([key, value]) => [
    key,
    isSection(value) ? promoteVariants(value, variant) : value,
  ]);
  const promotedEntries = entries
    .filter(([key]) => suffixPattern.test(key))
    .map(([key, value]) => [key.replace(suffixPattern, ""), value]);
  return Object.fromEntries([...entries, ...promotedEntries]);
}
