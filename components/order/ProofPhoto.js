import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { getAuthorizationHeaders, resolveServerUrl } from "../../api/client";
import { usePalette } from "../../state/store";
import { radii } from "../../theme";

/** A task's `proofPhotoUrl`, which the server sends only with a session token. It is never cached on disk. */
export default function ProofPhoto({ url, label, style }) {
  const source = useMemo(() => ({ uri: resolveServerUrl(url), headers: getAuthorizationHeaders() }), [url]);
  return (
    <Image
      source={source}
      cachePolicy="memory"
      accessibilityLabel={label}
      style={[styles.photo, { backgroundColor: usePalette().primaryTint }, style]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: 1, borderRadius: radii.tile },
});
