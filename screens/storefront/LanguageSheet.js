import { useTranslation } from "react-i18next";

import SelectSheet from "../../components/SelectSheet";
import { selectLanguage, useStoreLanguage } from "../../state/language";
import { useStore } from "../../state/store";
import { languages } from "../../utils/languages";

export default function LanguageSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const store = useStore();
  const options = languages
    .filter(({ code }) => store.langs.includes(code))
    .map(({ code, nativeName, englishName }) => ({
      value: code,
      label: nativeName,
      subtitle: englishName === nativeName ? undefined : englishName,
    }));

  return (
    <SelectSheet
      visible={visible}
      title={t("shop.language")}
      options={options}
      value={useStoreLanguage(store)}
      onSelect={(language) => selectLanguage(store.slug, language)}
      onClose={onClose}
    />
  );
}
