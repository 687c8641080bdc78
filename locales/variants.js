// A later variant overrides an earlier one.
const VARIANTS_BY_FULFILLMENT_TYPE = {
  delivery: [],
  visit: ["service", "visit"],
  round_trip: ["service", "round_trip"],
};

const isSection = (value) => typeof value === "object" && !Array.isArray(value);

/** Returns a copy of `strings` in which `key_{variant}` replaces `key`, and `key_{variant}_one` replaces `key_one`. */
function promoteVariant(strings, variant) {
  const suffixPattern = new RegExp(`_${variant}(?=(_(zero|one|two|few|many|other))?$)`);
  const entries = Object.entries(strings).map(([key, value]) => [
    key,
    isSection(value) ? promoteVariant(value, variant) : value,
  ]);
  const promotedEntries = entries
    .filter(([key]) => suffixPattern.test(key))
    .map(([key, value]) => [key.replace(suffixPattern, ""), value]);
  return Object.fromEntries([...entries, ...promotedEntries]);
}

/** Returns `strings` with the variants of `fulfillmentType` as the defaults. */
export function promoteVariants(strings, fulfillmentType) {
  return VARIANTS_BY_FULFILLMENT_TYPE[fulfillmentType].reduce(promoteVariant, strings);
}
