import { useTranslation } from "react-i18next";

import CampaignPreview from "./Campaign/CampaignPreview";
import CampaignSummary from "./Campaign/CampaignSummary";
import DraftActions from "./Campaign/DraftActions";
import StopButton from "./Campaign/StopButton";
import TestEmailButton from "./Campaign/TestEmailButton";
import Button from "../../components/Button";
import DeleteButton from "../../components/DeleteButton";
import OfflineBanner from "../../components/OfflineBanner";
import QueryScreen from "../../components/QueryScreen";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import { SkeletonHeading, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useCampaign, useDeleteCampaign } from "../../hooks/useCampaigns";

function CampaignActions({ campaign, onEdit }) {
  const { t } = useTranslation("staff");

  if (campaign.status === "draft") return <DraftActions campaign={campaign} onEdit={onEdit} />;
  if (campaign.status === "sending") return <StopButton campaignId={campaign.id} />;
  return <Button variant="secondary" icon="copy-outline" label={t("campaigns.copy")} onPress={onEdit} />;
}

export default function CampaignScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const { campaignId } = route.params;
  const query = useCampaign(campaignId);
  const deleteCampaign = useDeleteCampaign();
  const campaign = query.data;

  if (!campaign) {
    return (
      <QueryScreen query={query} title={t("campaigns.detailTitle")}>
        <SkeletonRows count={1} />
        <SkeletonHeading />
        <SkeletonPicture height={280} />
      </QueryScreen>
    );
  }

  const isDraft = campaign.status === "draft";
  const openEditor = () => navigation.navigate("CampaignEditor", { campaignId });

  return (
    <Screen
      avoidsKeyboard={false}
      title={t("campaigns.detailTitle")}
      action={
        isDraft && (
          <DeleteButton
            question={t("campaigns.deleteQuestion")}
            disabled={deleteCampaign.isPending}
            onConfirm={() => deleteCampaign.mutate(campaignId, { onSuccess: () => navigation.goBack() })}
          />
        )
      }
      footer={<CampaignActions campaign={campaign} onEdit={openEditor} />}
    >
      <OfflineBanner query={query} />
      <CampaignSummary campaign={campaign} />
      <SectionHeader title={t("campaigns.preview")} />
      <CampaignPreview campaign={campaign} />
      {isDraft && campaign.channel === "email" && <TestEmailButton campaignId={campaignId} />}
    </Screen>
  );
}
