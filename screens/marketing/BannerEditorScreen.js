import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import HeadlineFields from "./BannerEditor/HeadlineFields";
import ThemeField from "./BannerEditor/ThemeField";
import BannerCard from "../../components/BannerCard";
import Card from "../../components/Card";
import DeleteButton from "../../components/DeleteButton";
import FormImageField from "../../components/form/FormImageField";
import FormItemField from "../../components/form/FormItemField";
import FormScreen from "../../components/form/FormScreen";
import FormSwitchField from "../../components/form/FormSwitchField";
import QueryScreen from "../../components/QueryScreen";
import RowGroup from "../../components/RowGroup";
import { SkeletonFields, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useBanners, useDeleteBanner, useSaveBanner } from "../../hooks/useBanners";
import { useStore } from "../../state/store";

function buildFormValues(store, banner) {
  const emptyTitles = Object.fromEntries(store.langs.map((lang) => [lang, ""]));
  const defaults = { imageUrl: null, theme: "peach", linkItemId: null, active: true };
  return { ...defaults, ...banner, titles: { ...emptyTitles, ...banner?.titles } };
}

function BannerForm({ banner }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const form = useForm({ defaultValues: buildFormValues(store, banner) });
  const { control, setValue } = form;
  const values = useWatch({ control });
  const saveBanner = useSaveBanner();
  const deleteBanner = useDeleteBanner();
  const changeImage = (imageUrl) => setValue("imageUrl", imageUrl, { shouldDirty: true });
  const title = [values.titles[store.defaultLang], ...Object.values(values.titles)].find((text) => text.trim());
  const placeholderTitle = values.imageUrl ? "" : t("banners.previewPlaceholder");

  return (
    <FormScreen
      title={t(banner ? "banners.edit" : "banners.new")}
      form={form}
      mutation={saveBanner}
      submitLabel={t("banners.save")}
      successMessage={t("banners.saved")}
      renderAction={(closeScreen) =>
        banner && (
          <DeleteButton
            question={t("banners.deleteQuestion")}
            message={t("banners.deleteHint")}
            disabled={deleteBanner.isPending}
            onConfirm={() => deleteBanner.mutate(banner.id, { onSuccess: closeScreen })}
          />
        )
      }
    >
      <BannerCard {...values} title={title ?? placeholderTitle} />
      <Card>
        <HeadlineFields control={control} required={!values.imageUrl} />
        <ThemeField control={control} />
        <FormImageField
          control={control}
          name="imageUrl"
          addLabel={t("banners.addPicture")}
          hint={t("banners.pictureHint")}
        />
        <FormItemField
          control={control}
          name="linkItemId"
          label={t("marketing.linkedItem")}
          onSelect={(item) => changeImage(values.imageUrl ?? item.photoUrl)}
        />
      </Card>
      <RowGroup>
        <FormSwitchField control={control} name="active" title={t("banners.show")} />
      </RowGroup>
    </FormScreen>
  );
}

export default function BannerEditorScreen({ route }) {
  const { t } = useTranslation("staff");
  const bannerId = route.params?.bannerId;
  const query = useBanners();

  if (bannerId && !query.data) {
    return (
      <QueryScreen query={query} title={t("banners.edit")}>
        <SkeletonPicture height={124} />
        <SkeletonFields count={4} />
        <SkeletonRows count={1} />
      </QueryScreen>
    );
  }
  return <BannerForm banner={query.data?.find((banner) => banner.id === bannerId)} />;
}
