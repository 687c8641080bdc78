import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CAMPAIGN_CHANNELS } from "./campaignChannels";
import AudienceField, { ALL_CUSTOMERS } from "./CampaignEditor/AudienceField";
import NotificationPreview from "./CampaignEditor/NotificationPreview";
import Card from "../../components/Card";
import FormItemField from "../../components/form/FormItemField";
import FormScreen from "../../components/form/FormScreen";
import FormTextField from "../../components/form/FormTextField";
import QueryScreen from "../../components/QueryScreen";
import SegmentedControl from "../../components/SegmentedControl";
import { SkeletonFields, SkeletonPicture } from "../../components/SkeletonShapes";
import { useCampaign, useSaveCampaign } from "../../hooks/useCampaigns";

const MAX_BODY_LENGTH = 5000;

function buildFormValues(campaign) {
  if (!campaign) return { channel: "email", audience: ALL_CUSTOMERS, title: "", body: "", linkItemId: null };
  const { channel, segment, segmentName, title, body, linkItemId } = campaign;
  return { channel, audience: { name: segmentName, filters: segment }, title, body, linkItemId };
}

function CampaignForm({ navigation, campaign, newSegmentId }) {
  const { t } = useTranslation("staff");
  const form = useForm({ defaultValues: buildFormValues(campaign) });
  const { control } = form;
  const { value: channel, onChange: changeChannel } = useController({ control, name: "channel" }).field;
  const saveCampaign = useSaveCampaign();
  const draftId = campaign?.status === "draft" ? campaign.id : undefined;

  function buildDraft({ audience, ...values }) {
    return { id: draftId, segment: audience.filters, segmentName: audience.name, ...values };
  }

  return (
    <FormScreen
      title={t(draftId ? "campaigns.edit" : "campaigns.new")}
      form={form}
      mutation={saveCampaign}
      buildVariables={buildDraft}
      submitLabel={t("campaigns.saveAndPreview")}
      successMessage={t("campaigns.saved")}
      onSaved={(draft) => navigation.navigate("Campaign", { campaignId: draft.id })}
    >
      <NotificationPreview control={control} />
      <Card>
        <SegmentedControl
          options={Object.keys(CAMPAIGN_CHANNELS).map((value) => ({ value, label: t(`campaigns.channel.${value}`) }))}
          value={channel}
          onChange={changeChannel}
        />
        <AudienceField control={control} channel={channel} newSegmentId={newSegmentId} />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="title"
          required
          label={t(`campaigns.titleLabel.${channel}`)}
          placeholder={t("campaigns.titlePlaceholder")}
        />
        <FormTextField
          control={control}
          name="body"
          required
          multiline
          maxLength={MAX_BODY_LENGTH}
          label={t("campaigns.body")}
          placeholder={t("campaigns.bodyPlaceholder")}
        />
        <FormItemField control={control} name="linkItemId" label={t("marketing.linkedItem")} />
      </Card>
    </FormScreen>
  );
}

/** Edits the draft `campaignId`, or starts a new draft from a copy of that campaign if it has been sent. */
export default function CampaignEditorScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const { campaignId, newSegmentId } = route.params ?? {};
  const query = useCampaign(campaignId);

  if (campaignId && !query.data) {
    return (
      <QueryScreen query={query} title={t("campaigns.detailTitle")}>
        <SkeletonPicture height={136} />
        <SkeletonFields count={2} />
        <SkeletonFields count={3} />
      </QueryScreen>
    );
  }
  return <CampaignForm navigation={navigation} campaign={query.data} newSegmentId={newSegmentId} />;
}
