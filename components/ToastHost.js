import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import Icon from "./Icon";
import { colors, radii, typography } from "../theme";

// Clears the tab bar, and a screen's pinned button.
const BOTTOM_CLEARANCE = 84;

const ICONS = {
  success: <Icon name="checkmark-circle-outline" size={20} color="onPrimary" />,
  error: <Icon name="alert-circle-outline" size={20} color="onPrimary" />,
  info: <Icon name="information-circle-outline" size={20} color="onPrimary" />,
};

const TOAST_OPTIONS = {
  style: { borderRadius: radii.tile, backgroundColor: colors.text },
  titleStyle: { ...typography.body, fontWeight: "normal", color: colors.onPrimary },
  descriptionStyle: { ...typography.caption, color: colors.onPrimary },
  actionButtonStyle: { borderWidth: 0, backgroundColor: colors.surface },
  actionButtonTextStyle: { ...typography.label, fontWeight: "normal", color: colors.text },
};

export default function ToastHost() {
  const offset = useSafeAreaInsets().bottom + BOTTOM_CLEARANCE;
  return <Toaster theme="dark" position="bottom-center" offset={offset} icons={ICONS} toastOptions={TOAST_OPTIONS} />;
}
