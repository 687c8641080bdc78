import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import { capturePhoto } from "./camera";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: false, assets: [{ uri: "camera.jpg" }] })),
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [{ uri: "gallery.jpg" }] }),
}));

it("takes a still photo when camera permission is granted", async () => {
  expect(await capturePhoto()).toEqual({ asset: { uri: "camera.jpg" }, isCameraDenied: false });
  expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: "images" });
});

it("falls back to the gallery when camera permission is denied", async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await capturePhoto()).toEqual({ asset: { uri: "gallery.jpg" }, isCameraDenied: true });
});

it("returns no asset when the user cancels", async () => {
  launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect((await capturePhoto()).asset).toBeNull();
});
