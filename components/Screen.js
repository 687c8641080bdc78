import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import CornerCircle from "./CornerCircle";
import ScreenHeader from "./ScreenHeader";
import { usePalette } from "../state/store";
import { colors, layout, sizes, spacing } from "../theme";

const FOOTER_BORDER_WIDTH = 1;
const ONE_BUTTON_FOOTER_HEIGHT = FOOTER_BORDER_WIDTH + sizes.control + 2 * spacing.md;

/**
 * The frame of every screen: a `ScreenHeader` (or `header`), padded scrolling content, and a pinned `footer` that
 * stays above the keyboard. With `scrollable={false}` the children fill the space with no padding.
 * A screen with no text input outside its sheets mounts faster with `avoidsKeyboard={false}`.
 */
export default function Screen({ header, footer, scrollable = true, avoidsKeyboard = true, children, ...headerProps }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  // Most footers hold one button, so their measured height causes no second render.
  const [footerHeight, setFooterHeight] = useState(footer ? ONE_BUTTON_FOOTER_HEIGHT + bottomInset : 0);
  const contentInset = footer ? 0 : bottomInset;
  const ScrollContainer = avoidsKeyboard ? KeyboardAwareScrollView : ScrollView;

  function renderFooter() {
    const style = [styles.footer, { borderColor: palette.border, paddingBottom: bottomInset + spacing.md }];
    if (!avoidsKeyboard) return <View style={style}>{footer}</View>;
    return (
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} style={style}>
          {footer}
        </View>
      </KeyboardStickyView>
    );
  }

  return (
    <View style={[layout.fill, { backgroundColor: palette.background }]}>
      {!header && (
        <View style={styles.decoration}>
          <CornerCircle />
        </View>
      )}
      {header ?? <ScreenHeader hasBackButton={!isTab} {...headerProps} />}
      {scrollable ? (
        <ScrollContainer
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.content, { paddingBottom: contentInset + spacing.xl }]}
        >
          {children}
        </ScrollContainer>
      ) : (
        <View style={[layout.fill, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? renderFooter() : null}
    </View>
  );
}

const styles = StyleSheet.create({
  decoration: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: FOOTER_BORDER_WIDTH,
    backgroundColor: colors.surface,
  },
});
