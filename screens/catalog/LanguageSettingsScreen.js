import { useState } from "react";
import { useTranslation } from "react-i18next";

import LanguageCard from "./LanguageSettings/LanguageCard";
import LanguageSheet from "./LanguageSettings/LanguageSheet";
import { useSheetSubject } from "./useSheetSubject";
import Button from "../../components/Button";
import IntroCard from "../../components/IntroCard";
import OfflineBanner from "../../components/OfflineBanner";
import QueryFallback from "../../components/QueryFallback";
import Screen from "../../components/Screen";
import SelectSheet from "../../components/SelectSheet";
import Skeleton from "../../components/Skeleton";
import { useCatalogSummary } from "../../hooks/useItems";
import { useLanguageCoverage, useUpdateLanguages } from "../../hooks/useStoreLanguages";
import { useStore } from "../../state/store";
import { getLanguage, languages } from "../../utils/languages";

export default function LanguageSettingsScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const { langs, defaultLang } = useStore();
  const query = useLanguageCoverage();
  const { data: catalog } = useCatalogSummary();
  const updateLanguages = useUpdateLanguages();
  const sheet = useSheetSubject();
  const [isAdding, setIsAdding] = useState(false);

  const options = languages
    .filter(({ code }) => !langs.includes(code))
    .map(({ code, englishName, nativeName }) => ({
      value: code,
      label: englishName,
      subtitle: nativeName,
    }))
    .sort((first, second) => first.label.localeCompare(second.label));

  return (
    <Screen
      title={t("languages.title")}
      footer={
        query.data &&
        options.length > 0 && (
          <Button
            icon="add"
            label={t("languages.add")}
            loading={updateLanguages.isPending}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <OfflineBanner query={query} />
      <IntroCard
        illustration="globe"
        title={t("languages.introTitle", { languageCount: languages.length })}
        message={t("languages.introMessage", { language: getLanguage(defaultLang).englishName })}
      />
      {query.data ? (
        query.data.map((coverage) => (
          <LanguageCard
            key={coverage.lang}
            coverage={coverage}
            itemCount={catalog?.itemCount}
            onPress={() => sheet.openSheet(coverage)}
          />
        ))
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton cardHeights={[116, 116, 116]} />} />
      )}
      {sheet.subject && (
        <LanguageSheet
          visible={sheet.isOpen}
          coverage={sheet.subject}
          onShowMissingNames={(lang) => navigation.navigate("MissingNames", { lang })}
          onUpdate={updateLanguages.mutate}
          onClose={sheet.closeSheet}
        />
      )}
      <SelectSheet
        visible={isAdding}
        title={t("languages.add")}
        options={options}
        onSelect={(lang) => updateLanguages.mutate({ langs: [...langs, lang] })}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
}
