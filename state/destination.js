import { createPersistedStore } from "./persistence";
import { subscribeToSignOut } from "./session";

/** Maps a store's slug to `{addressId}`, or to the `{place}` that a visitor without saved addresses chose. */
export const useDestinationsBySlug = createPersistedStore("destination", {});

subscribeToSignOut(() => useDestinationsBySlug.setState({}, true));

export function selectAddress(slug, addressId) {
  useDestinationsBySlug.setState({ [slug]: { addressId } });
}

export function selectPlace(slug, place) {
  useDestinationsBySlug.setState({ [slug]: { place } });
}
