import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import FormTextField from "../../../components/form/FormTextField";
import ListRow from "../../../components/ListRow";
import Sheet from "../../../components/Sheet";
import Text from "../../../components/Text";
import { useStore } from "../../../state/store";
import { getLanguage } from "../../../utils/languages";
import { listEnglishNames } from "../languageNames";

const MAX_NAMED_LANGUAGE_COUNT = 3;

export default function TranslationsRow({ control }) {
  const { t } = useTranslation("staff");
  const { langs, defaultLang } = useStore();
  const names = useWatch({ control, name: "names" });
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const otherLangs = langs.filter((lang) => lang !== defaultLang);

  function describeLanguages(key, hasName) {
    const codes = otherLangs.filter((lang) => Boolean(names[lang]?.trim()) === hasName);
    const languages = codes.length > MAX_NAMED_LANGUAGE_COUNT ? codes.length : listEnglishNames(codes);
    return codes.length > 0 ? [t(key, { languages })] : [];
  }
  const summary = [...describeLanguages("languages.added", true), ...describeLanguages("languages.missing", false)];

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t("languages.other")}
        subtitle={summary.join(" · ")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t("languages.other")} onClose={closeSheet}>
        <Text color="textMuted" align="center">
          {t("languages.fallbackHint", { language: getLanguage(defaultLang).englishName })}
        </Text>
        {otherLangs.map((lang) => (
          <FormTextField
            key={lang}
            control={control}
            name={`names.${lang}`}
            label={t("languages.nameIn", { language: getLanguage(lang).englishName })}
          />
        ))}
        <Button label={t("common.done")} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
