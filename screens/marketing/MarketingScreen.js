import AudienceSection from "./Marketing/AudienceSection";
import MarketingTiles from "./Marketing/MarketingTiles";
import RecentCampaigns from "./Marketing/RecentCampaigns";
import ShareStoreCard from "./Marketing/ShareStoreCard";
import OfflineBanner from "../../components/OfflineBanner";
import Screen from "../../components/Screen";
import StaffHeader from "../../components/StaffHeader";
import { useMarketingSummary } from "../../hooks/useMarketingSummary";

export default function MarketingScreen() {
  const query = useMarketingSummary();

  return (
    <Screen avoidsKeyboard={false} header={<StaffHeader />}>
      <OfflineBanner query={query} />
      <ShareStoreCard />
      <MarketingTiles summary={query.data} loading={query.isLoading} />
      <RecentCampaigns />
      <AudienceSection summary={query.data} />
    </Screen>
  );
}
