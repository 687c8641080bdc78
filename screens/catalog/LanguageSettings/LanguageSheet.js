import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ListRow from "../../../components/ListRow";
import Sheet from "../../../components/Sheet";
import { showAlertSheet } from "../../../state/alertSheet";
import { useStore } from "../../../state/store";
import { getLanguage } from "../../../utils/languages";

export default function LanguageSheet({ visible, coverage, onShowMissingNames, onUpdate, onClose }) {
  const { t } = useTranslation("staff");
  const { langs, defaultLang } = useStore();
  const { lang, missingItemCount } = coverage;
  const language = getLanguage(lang).englishName;

  function showMissingNames() {
    onClose();
    onShowMissingNames(lang);
  }

  async function confirmUpdate(action, body) {
    onClose();
    const isConfirmed = await showAlertSheet({
      title: t(`languages.${action}Title`, { language }),
      message: t(`languages.${action}Message`, { language }),
      confirmLabel: t(`languages.${action}`),
      destructive: action === "remove",
    });
    if (isConfirmed) onUpdate(body);
  }

  return (
    <Sheet visible={visible} title={language} onClose={onClose}>
      <View>
        <ListRow
          icon="create-outline"
          title={t("languages.missingNames")}
          subtitle={t("languages.missingItems", { count: missingItemCount })}
          onPress={showMissingNames}
        />
        {lang !== defaultLang && (
          <>
            <ListRow
              icon="star-outline"
              title={t("languages.makeDefault")}
              subtitle={t("languages.makeDefaultHint")}
              onPress={() => confirmUpdate("makeDefault", { defaultLang: lang })}
            />
            <ListRow
              icon="trash-outline"
              tone="danger"
              title={t("languages.removeLanguage", { language })}
              onPress={() => confirmUpdate("remove", { langs: langs.filter((code) => code !== lang) })}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}
