import MemberInviteScreen from "./MemberInviteScreen";
import MemberScreen from "./MemberScreen";
import OutletAreaScreen from "./OutletAreaScreen";
import OutletEditorScreen from "./OutletEditorScreen";
import OutletHoursScreen from "./OutletHoursScreen";
import OutletScreen from "./OutletScreen";
import OutletsScreen from "./OutletsScreen";

export const outletScreens = {
  Outlets: OutletsScreen,
  Outlet: OutletScreen,
  OutletEditor: OutletEditorScreen,
  OutletArea: OutletAreaScreen,
  OutletHours: OutletHoursScreen,
  MemberInvite: MemberInviteScreen,
  Member: MemberScreen,
};
