import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import LandingPreview from "./WebsiteSettings/LandingPreview";
import SearchResultPreview from "./WebsiteSettings/SearchResultPreview";
import Card from "../../components/Card";
import FormScreen from "../../components/form/FormScreen";
import FormTextField from "../../components/form/FormTextField";
import QueryScreen from "../../components/QueryScreen";
import SectionHeader from "../../components/SectionHeader";
import { SkeletonFields, SkeletonHeading, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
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
      <LandingPreview control={form.control} store={store} />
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
  const { t } = useTranslation("staff");
  const query = useStoreDetail();

  if (query.data) return <WebsiteForm store={query.data} />;
  return (
    <QueryScreen query={query} title={t("more.website")}>
      <SkeletonPicture height={256} />
      <SkeletonFields count={1} />
      <SkeletonHeading />
      <SkeletonRows count={1} />
    </QueryScreen>
  );
}
