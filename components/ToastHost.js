import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import Icon from "./Icon";
import { useTypography } from "../hooks/useTypography";
import { colors, radii } from "../theme";

// Clears the tab bar, and a screen's pinned button.
const BOTTOM_CLEARANCE = 84;

const ICONS = {
  success: <Icon name="checkmark-circle-outline" size={20} color="onPrimary" />,
  error: <Icon name="alert-circle-outline" size={20} color="onPrimary" />,
  info: <Icon name="information-circle-outline" size={20} color="onPrimary" />,
};

const buildToastOptions = (typography) => ({
  style: { borderRadius: radii.tile, backgroundColor: colors.text },
  titleStyle: { fontWeight: "normal", ...typography.body, color: colors.onPrimary, textAlign: "left" },
  descriptionStyle: { ...typography.caption, color: colors.onPrimary, textAlign: "left" },
  actionButtonStyle: { borderWidth: 0, backgroundColor: colors.surface },
  actionButtonTextStyle: { fontWeight: "normal", ...typography.label, color: colors.text },
});

export default function ToastHost() {
  // The keyboard would cover a toast at the bottom, such as the one for a failed save.
  const position = useKeyboardState(({ isVisible }) => isVisible) ? "top-center" : "bottom-center";
  const offset = useSafeAreaInsets().bottom + BOTTOM_CLEARANCE;
  const toastOptions = buildToastOptions(useTypography());
  return <Toaster theme="dark" position={position} offset={offset} icons={ICONS} toastOptions={toastOptions} />;
}
