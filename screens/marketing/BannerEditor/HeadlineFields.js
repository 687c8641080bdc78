import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "../../../components/Button";
import FormTextField from "../../../components/form/FormTextField";
import { useStore } from "../../../state/store";
import { spacing } from "../../../theme";
import { languages } from "../../../utils/languages";

const MAX_TITLE_LENGTH = 48;

export default function HeadlineFields({ control, required }) {
  const { t } = useTranslation("staff");
  const { defaultLang, langs } = useStore();
  const [isExpanded, setIsExpanded] = useState(false);
  const otherLanguages = languages.filter(({ code }) => code !== defaultLang && langs.includes(code));

  return (
    <>
      <FormTextField
        control={control}
        name={`titles.${defaultLang}`}
        required={required}
        label={t("banners.headline")}
        placeholder={t("banners.headlinePlaceholder")}
        maxLength={MAX_TITLE_LENGTH}
      />
      {otherLanguages.length > 0 && !isExpanded && (
        <Button
          variant="link"
          icon="language-outline"
          label={t("banners.translate")}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
      {isExpanded &&
        otherLanguages.map(({ code, englishName }) => (
          <FormTextField
            key={code}
            control={control}
            name={`titles.${code}`}
            label={t("banners.headlineIn", { language: englishName })}
            maxLength={MAX_TITLE_LENGTH}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  expandButton: { alignSelf: "flex-start", marginVertical: -spacing.sm },
});
