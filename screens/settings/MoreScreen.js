import Screen from "../../components/Screen";
import StaffHeader from "../../components/StaffHeader";

export default function MoreScreen() {
  return <Screen header={<StaffHeader />} />;
}
