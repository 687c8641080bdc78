import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";

import Button from "../../components/Button";
import { useStoreDetail } from "../../hooks/useStores";
import { useAdapters } from "../../state/adapters";
import { layout } from "../../theme";

/** Copies `code`, or shares `message` with the store's link. */
export default function CodeActions({ code, message }) {
  const { t } = useTranslation("staff");
  const { shareLink } = useAdapters();
  const { data: store } = useStoreDetail();

  async function copyCode() {
    await setStringAsync(code);
    toast.success(t("codes.copied"));
  }

  return (
    <View style={layout.wrappingRow}>
      <Button variant="tint" icon="copy-outline" label={t("codes.copy")} onPress={copyCode} style={styles.button} />
      <Button
        icon="share-outline"
        label={t("common.share")}
        onPress={() => shareLink({ url: store?.url, message })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
