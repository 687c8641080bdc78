// Matches both awning://s/{slug} and https://host/s/{slug}, optionally followed by a resource and its id.
const STORE_LINK_PATTERN =
  /^\w+:\/\/(?:[^/]*\/)?s\/([\w-]+)(?:\/(items|orders|payments|subscriptions)\/([\da-f-]{36}))?/;
const ROUTE_BUILDERS = {
  items: (itemId) => ({ name: "Item", params: { itemId } }),
  orders: (orderId) => ({ name: "OrderTracking", params: { orderId } }),
  payments: (orderId) => ({ name: "Payment", params: { orderId } }),
  subscriptions: (subscriptionId) => ({ name: "Subscription", params: { subscriptionId, payImmediately: true } }),
};

/** Returns the `slug` of the store that `url` links to, and the `route` of its screen. Either may be undefined. */
export function parseStoreLink(url) {
  const [, slug, resource, resourceId] = url?.match(STORE_LINK_PATTERN) ?? [];
  return { slug: slug?.toLowerCase(), route: ROUTE_BUILDERS[resource]?.(resourceId) };
}
