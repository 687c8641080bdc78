import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";

/** Opens the camera, or the gallery if camera permission is denied. `asset` is null if the user cancels. */
export async function capturePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  const launchPicker = granted ? launchCameraAsync : launchImageLibraryAsync;
  const { canceled, assets } = await launchPicker({ mediaTypes: "images" });
  return { asset: canceled ? null : assets[0], isCameraDenied: !granted };
}
