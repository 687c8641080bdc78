import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { createContext, useEffect, useId, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Illustration from "./Illustration";
import Text from "./Text";
import { useBackHandler } from "../hooks/useBackHandler";
import { registerOpenSheet } from "../state/openSheets";
import { colors, radii, spacing } from "../theme";

const ANIMATION_CONFIG = { duration: 220 };

export const IsInSheetContext = createContext(false);

function Backdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      style={[props.style, styles.backdrop]}
    />
  );
}

export function SheetHandle() {
  return <View style={styles.handle} />;
}

export function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/**
 * A modal bottom sheet as tall as its content. Its children are mounted only while it is on screen.
 * With `hasOwnGestures`, drags go to the children, and only the handle moves the sheet.
 */
export default function Sheet({ visible, title, illustration, hasOwnGestures = false, onClose, children }) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  // The portal passes new props on one render later, so the closing animation can hold an outdated `onClose`.
  const isVisibleRef = useRef(visible);
  // The portal host adds no keys, so without one a sheet would inherit the state of another that is closing.
  const sheetKey = useId();
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  useBackHandler(visible, onClose);

  useEffect(() => (visible ? registerOpenSheet() : undefined), [visible]);

  useEffect(() => {
    isVisibleRef.current = visible;
    if (!isMounted) return;
    Keyboard.dismiss();
    if (visible) {
      sheetRef.current?.snapToIndex(0);
      return;
    }
    sheetRef.current?.close();
    const timer = setTimeout(() => setIsMounted(false), ANIMATION_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [visible, isMounted]);

  if (!isMounted) return null;

  return (
    <Portal>
      <View
        key={sheetKey}
        role="dialog"
        aria-modal={visible}
        // React Native's `View` does not pass `aria-modal` on to iOS.
        accessibilityViewIsModal={visible}
        onAccessibilityEscape={onClose}
        aria-hidden={!visible}
        aria-label={title}
        style={[StyleSheet.absoluteFill, !visible && styles.inert]}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose
          enableContentPanningGesture={!hasOwnGestures}
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.xl}
          backdropComponent={Backdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={() => isVisibleRef.current && onClose()}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              {illustration && <Illustration name={illustration} size={84} style={styles.illustration} />}
              {title ? (
                <Text variant="title" role="heading" align="center">
                  {title}
                </Text>
              ) : null}
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.text },
  illustration: { alignSelf: "center" },
  inert: { pointerEvents: "none" },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.surface },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
