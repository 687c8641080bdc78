import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

/** React Native and its libraries read the layout direction once, at start. */
export async function reloadInDirection(isRightToLeft) {
  // Without this, a phone that is set to a right-to-left language would mirror the English screens too.
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
  await reloadAppAsync("The layout direction changed");
}
