import BrandSettingsScreen from "./BrandSettingsScreen";
import WebsiteSettingsScreen from "./WebsiteSettingsScreen";

export const settingsScreens = { BrandSettings: BrandSettingsScreen, WebsiteSettings: WebsiteSettingsScreen };
