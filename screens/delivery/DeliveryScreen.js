import Screen from "../../components/Screen";
import StaffHeader from "../../components/StaffHeader";

export default function DeliveryScreen() {
  return <Screen header={<StaffHeader />} />;
}
