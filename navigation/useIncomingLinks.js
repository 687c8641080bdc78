import { addEventListener, getInitialURL } from "expo-linking";
import { useEffect } from "react";

import { getResumedReload } from "../state/reload";
import { openInvite, openStorefront } from "../state/workspace";
import { isStoreAccessible } from "../utils/brandedApp";
import { parseStoreLink } from "../utils/storeLinks";

const INVITE_LINK_PATTERN = /^\w+:\/\/(?:[^/]*\/)?invite\/(\w+)/;

let hasOpenedLaunchLink = false;

function openLink(url) {
  const [, inviteToken] = url?.match(INVITE_LINK_PATTERN) ?? [];
  if (inviteToken) openInvite(inviteToken);
  const { slug, route } = parseStoreLink(url);
  if (slug && isStoreAccessible({ slug })) openStorefront(slug, route);
}

/** Opens the link that launched the app, and each one that arrives later. */
export function useIncomingLinks() {
  useEffect(() => {
    // The phone reports the same launch link again after a reload, or a retry from the error screen.
    if (!hasOpenedLaunchLink && !getResumedReload()) getInitialURL().then(openLink);
    hasOpenedLaunchLink = true;
    const subscription = addEventListener("url", ({ url }) => openLink(url));
    return () => subscription.remove();
  }, []);
}
