import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CAMPAIGN_CHANNELS } from "./campaignChannels";
import AudienceField, { ALL_CUSTOMERS } from "./CampaignEditor/AudienceField";
import Button from "../../components/Button";
import Card from "../../components/Card";
import FormItemField from "../../components/form/FormItemField";
import FormTextField from "../../components/form/FormTextField";
import QueryFallback from "../../components/QueryFallback";
import Screen from "../../components/Screen";
import SegmentedControl from "../../components/SegmentedControl";
import { useCampaign, useSaveCampaign } from "../../hooks/useCampaigns";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";

const MAX_BODY_LENGTH = 5000;

function buildFormValues(campaign) {
  if (!campaign) return { channel: "email", audience: ALL_CUSTOMERS, title: "", body: "", linkItemId: null };
  const { channel, segment, segmentName, title, body, linkItemId } = campaign;
  return { channel, audience: { name: segmentName, filters: segment }, title, body, linkItemId };
}

function CampaignForm({ navigation, campaign, newSegmentId }) {
  const { t } = useTranslation("staff");
  const { control, handleSubmit, formState } = useForm({ defaultValues: buildFormValues(campaign) });
  const { value: channel, onChange: changeChannel } = useController({ control, name: "channel" }).field;
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saveCampaign = useSaveCampaign();
  const draftId = campaign?.status === "draft" ? campaign.id : undefined;

  function openPreview(draft) {
    leaveScreen();
    navigation.navigate("Campaign", { campaignId: draft.id });
  }

  function saveDraft({ audience, ...values }) {
    const draft = { id: draftId, segment: audience.filters, segmentName: audience.name, ...values };
    saveCampaign.mutate(draft, { onSuccess: openPreview });
  }

  return (
    <Screen
      title={t(draftId ? "campaigns.edit" : "campaigns.new")}
      footer={
        <Button
          label={t("campaigns.saveAndPreview")}
          loading={saveCampaign.isPending}
          onPress={handleSubmit(saveDraft)}
        />
      }
    >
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
    </Screen>
  );
}

/** Edits the draft `campaignId`, or starts a new draft from a copy of that campaign if it has been sent. */
export default function CampaignEditorScreen({ navigation, route }) {
  const { campaignId, newSegmentId } = route.params ?? {};
  const query = useCampaign(campaignId);

  if (campaignId && !query.data) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <CampaignForm navigation={navigation} campaign={query.data} newSegmentId={newSegmentId} />;
}
