import { openBrowserAsync } from "expo-web-browser";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import SearchResultPreview from "./WebsiteSettings/SearchResultPreview";
import Card from "../../components/Card";
import FormScreen from "../../components/form/FormScreen";
import FormTextField from "../../components/form/FormTextField";
import ListRow from "../../components/ListRow";
import QueryScreen from "../../components/QueryScreen";
import RowGroup from "../../components/RowGroup";
import SectionHeader from "../../components/SectionHeader";
import { useStoreDetail, useUpdateStore } from "../../hooks/useStores";

function WebsiteForm({ store }) {
  const { t } = useTranslation("staff");
  const { landingText, seoTitle, seoDesc } = store;
  const form = useForm({ values: { landingText, seoTitle, seoDesc }, resetOptions: { keepDirtyValues: true } });
  const updateStore = useUpdateStore();
  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`websiteSettings.${name}`),
    hint: t(`websiteSettings.${name}Hint`),
  });

  return (
    <FormScreen title={t("more.website")} form={form} mutation={updateStore}>
      <RowGroup>
        <ListRow
          icon="globe-outline"
          title={t("websiteSettings.view")}
          subtitle={store.url.replace(/^https?:\/\//, "")}
          onPress={() => openBrowserAsync(store.url)}
        />
      </RowGroup>
      <Card>
        <FormTextField {...getFieldProps("landingText")} multiline maxLength={5000} />
      </Card>
      <SectionHeader title={t("websiteSettings.searchResult")} />
      <SearchResultPreview control={form.control} store={store} />
      <Card>
        <FormTextField {...getFieldProps("seoTitle")} placeholder={store.name} />
        <FormTextField {...getFieldProps("seoDesc")} multiline maxLength={500} />
      </Card>
    </FormScreen>
  );
}

export default function WebsiteSettingsScreen() {
  const query = useStoreDetail();
  return query.data ? <WebsiteForm store={query.data} /> : <QueryScreen query={query} />;
}
