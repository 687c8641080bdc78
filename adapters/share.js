import Share from "react-native-share";

import { catchDeviceErrors } from "../utils/deviceErrors";

/** Opens the system share sheet, and resolves to whether the user shared. */
export const shareLink = catchDeviceErrors(async ({ url, message }) => {
  const { success } = await Share.open({ url, message, failOnCancel: false });
  return success;
});
