import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import LanguageSheet from "./LanguageSettings/LanguageSheet";
import { useSheetSubject } from "./useSheetSubject";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import Illustration from "../../components/Illustration";
import ListRow from "../../components/ListRow";
import OfflineBanner from "../../components/OfflineBanner";
import QueryFallback from "../../components/QueryFallback";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import SelectSheet from "../../components/SelectSheet";
import Text from "../../components/Text";
import { useLanguageCoverage, useUpdateLanguages } from "../../hooks/useStoreLanguages";
import { useStore } from "../../state/store";
import { layout } from "../../theme";
import { getLanguage, languages } from "../../utils/languages";

function LanguageRow({ coverage, isDefault, onPress }) {
  const { t } = useTranslation("staff");
  const { englishName, nativeName } = getLanguage(coverage.lang);
  const count = coverage.missingItemCount;

  return (
    <ListRow
      title={englishName}
      subtitle={isDefault ? t("languages.default") : nativeName}
      onPress={onPress}
      trailing={
        <View style={layout.tightRow}>
          {count > 0 ? (
            <Badge tone="warning" label={t("languages.missingCount", { count })} />
          ) : (
            <Badge tone="success" icon="checkmark" label={t("languages.complete")} />
          )}
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
      }
    />
  );
}

export default function LanguageSettingsScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const { langs, defaultLang } = useStore();
  const query = useLanguageCoverage();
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
      <Card style={layout.row}>
        <Illustration name="globe" size={56} />
        <View style={layout.fill}>
          <Text variant="label">{t("languages.introTitle", { languageCount: languages.length })}</Text>
          <Text variant="caption" color="textMuted">
            {t("languages.introMessage", { language: getLanguage(defaultLang).englishName })}
          </Text>
        </View>
      </Card>
      {query.data ? (
        <RowGroup>
          {query.data.map((coverage) => (
            <LanguageRow
              key={coverage.lang}
              coverage={coverage}
              isDefault={coverage.lang === defaultLang}
              onPress={() => sheet.openSheet(coverage)}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback query={query} />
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
