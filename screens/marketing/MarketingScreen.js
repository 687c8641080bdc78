import Screen from "../../components/Screen";
import StaffHeader from "../../components/StaffHeader";

export default function MarketingScreen() {
  return <Screen header={<StaffHeader />} />;
}
