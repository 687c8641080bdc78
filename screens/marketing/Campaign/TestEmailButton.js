import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import Button from "../../../components/Button";
import { useSendTestEmail } from "../../../hooks/useCampaigns";

export default function TestEmailButton({ campaignId }) {
  const { t } = useTranslation("staff");
  const sendTestEmail = useSendTestEmail();

  return (
    <Button
      variant="link"
      icon="mail-unread-outline"
      label={t("campaigns.sendTest")}
      loading={sendTestEmail.isPending}
      onPress={() => sendTestEmail.mutate(campaignId, { onSuccess: () => toast.success(t("campaigns.testSent")) })}
    />
  );
}
