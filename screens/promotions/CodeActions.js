import { useTranslation } from "react-i18next";

import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import { useStoreDetail } from "../../hooks/useStores";
import { useAdapters } from "../../state/adapters";
import { copyToClipboard } from "../../utils/clipboard";

/** Copies `code`, or shares `message` with the store's link. */
export default function CodeActions({ code, message }) {
  const { t } = useTranslation("staff");
  const { shareLink } = useAdapters();
  const { data: store } = useStoreDetail();
  const copyCode = () => copyToClipboard(code, t("codes.copied"));

  return (
    <ButtonRow balanced>
      <Button variant="tint" icon="copy-outline" label={t("codes.copy")} onPress={copyCode} />
      <Button icon="share-outline" label={t("common.share")} onPress={() => shareLink({ url: store?.url, message })} />
    </ButtonRow>
  );
}
