import BannerEditorScreen from "./BannerEditorScreen";
import BannersScreen from "./BannersScreen";
import CampaignEditorScreen from "./CampaignEditorScreen";
import CampaignScreen from "./CampaignScreen";
import CampaignsScreen from "./CampaignsScreen";
import SegmentEditorScreen from "./SegmentEditorScreen";
import SegmentsScreen from "./SegmentsScreen";

export const marketingScreens = {
  Banners: BannersScreen,
  BannerEditor: BannerEditorScreen,
  Campaigns: CampaignsScreen,
  Campaign: CampaignScreen,
  CampaignEditor: CampaignEditorScreen,
  Segments: SegmentsScreen,
  SegmentEditor: SegmentEditorScreen,
};
