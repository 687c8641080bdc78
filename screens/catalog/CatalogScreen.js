import Screen from "../../components/Screen";
import StaffHeader from "../../components/StaffHeader";

export default function CatalogScreen() {
  return <Screen header={<StaffHeader />} />;
}
