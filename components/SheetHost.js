import { PortalProvider } from "@gorhom/portal";
import { View } from "react-native";

import AlertSheet from "./AlertSheet";
import { useIsAnySheetOpen } from "../state/openSheets";
import { layout } from "../theme";

/** Draws every `Sheet` above `children`, and keeps TalkBack out of `children` while one is open. */
export default function SheetHost({ children }) {
  const importance = useIsAnySheetOpen() ? "no-hide-descendants" : "auto";

  return (
    <PortalProvider>
      {/* A collapsable view would remount its native children each time `importance` changes. */}
      <View collapsable={false} importantForAccessibility={importance} style={layout.fill}>
        {children}
      </View>
      <AlertSheet />
    </PortalProvider>
  );
}
