import BrandSettingsScreen from "./BrandSettingsScreen";

export const settingsScreens = { BrandSettings: BrandSettingsScreen };
