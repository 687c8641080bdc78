import { addEventListener, getInitialURL } from "expo-linking";
import { useEffect } from "react";

import { openInvite, openStorefront } from "../state/workspace";

// Matches both awning://s/{slug} and https://host/s/{slug}, optionally followed by a resource and its id.
const STORE_LINK_PATTERN =
  /^\w+:\/\/(?:[^/]*\/)?s\/([\w-]+)(?:\/(items|orders|payments|subscriptions)\/([\da-f-]{36}))?/;
const INVITE_LINK_PATTERN = /^\w+:\/\/(?:[^/]*\/)?invite\/(\w+)/;
const ROUTE_BUILDERS = {
  items: (itemId) => ({ name: "Item", params: { itemId } }),
  orders: (orderId) => ({ name: "OrderTracking", params: { orderId } }),
  payments: (orderId) => ({ name: "Payment", params: { orderId } }),
  subscriptions: (subscriptionId) => ({ name: "Subscription", params: { subscriptionId, payImmediately: true } }),
};

function openLink(url) {
  const [, inviteToken] = url?.match(INVITE_LINK_PATTERN) ?? [];
  if (inviteToken) openInvite(inviteToken);
  const [, slug, resource, resourceId] = url?.match(STORE_LINK_PATTERN) ?? [];
  if (slug) openStorefront(slug.toLowerCase(), ROUTE_BUILDERS[resource]?.(resourceId));
}

/** Opens the link that launched the app, and each one that arrives later. */
export function useIncomingLinks() {
  useEffect(() => {
    getInitialURL().then(openLink);
    const subscription = addEventListener("url", ({ url }) => openLink(url));
    return () => subscription.remove();
  }, []);
}
