import { useIsMutating } from "@tanstack/react-query";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { useApiMutation } from "./useApi";
import { api } from "../api/client";
import { useAdapters } from "../state/adapters";
import { catchDeviceErrors } from "../utils/deviceErrors";

const MAX_WIDTH_PIXELS = 1600;
const UPLOAD_MUTATION_KEY = ["uploadImage"];

/** Returns a multipart body with a picked image, shrunk so that it uploads within the timeout. */
export async function buildImageForm(asset, files) {
  const context = ImageManipulator.manipulate(asset.uri);
  if (asset.width > MAX_WIDTH_PIXELS) context.resize({ width: MAX_WIDTH_PIXELS });
  // PNG keeps a logo's transparency. Every other format, HEIC included, becomes JPEG.
  const format = asset.mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await (await context.renderAsync()).saveAsync({ format, compress: 0.85 });
  return files.buildUploadForm({ uri, name: `image.${format}`, type: `image/${format}` });
}

/** `pickImage` opens the gallery, uploads the chosen image and calls `onUploaded` with its URL. */
export function useImageUpload(onUploaded) {
  const { files } = useAdapters();
  const upload = useApiMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    request: async (asset) => api.uploadImage(null, await buildImageForm(asset, files)),
    onSuccess: ({ url }) => onUploaded(url),
  });

  const pickImage = catchDeviceErrors(async () => {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    if (!canceled) upload.mutate(assets[0]);
  });

  return { pickImage, isUploading: upload.isPending };
}

/** Returns whether any image is uploading. A form that is submitted meanwhile would lack its URL. */
export function useIsUploadingImage() {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}
