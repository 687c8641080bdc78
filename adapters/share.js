import Share from "react-native-share";

/** Opens the system share sheet, and resolves to whether the user shared. */
export async function shareLink({ url, message }) {
  const { success } = await Share.open({ url, message, failOnCancel: false });
  return success;
}
