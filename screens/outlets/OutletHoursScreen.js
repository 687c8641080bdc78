import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ClosedDates from "./OutletHours/ClosedDates";
import SlotFields from "./OutletHours/SlotFields";
import FormScreen from "../../components/form/FormScreen";
import HoursEditor from "../../components/HoursEditor";
import QueryScreen from "../../components/QueryScreen";
import RowGroup from "../../components/RowGroup";
import SectionHeader from "../../components/SectionHeader";
import { SkeletonFields, SkeletonHeading, SkeletonRows } from "../../components/SkeletonShapes";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useOutlet, useOutletAction } from "../../hooks/useOutlets";
import { getLocalDate } from "../../utils/formatters";

function HoursForm({ outlet }) {
  const { t } = useTranslation("staff");
  const today = getLocalDate(useCurrentTime(), outlet.timeZone);
  const { hours, preparationMin, slotLengthMin, slotCapacity, turnaroundHours } = outlet;
  const closedDates = outlet.closedDates.filter((date) => date >= today);
  const form = useForm({
    defaultValues: { hours, closedDates, preparationMin, slotLengthMin, slotCapacity, turnaroundHours },
  });
  const { field: hoursField } = useController({ control: form.control, name: "hours" });
  const { field: datesField } = useController({ control: form.control, name: "closedDates" });
  const updateOutlet = useOutletAction("updateOutlet");

  return (
    <FormScreen
      title={t("outlets.hours")}
      subtitle={outlet.name}
      form={form}
      mutation={updateOutlet}
      buildVariables={(values) => ({ ...values, outletId: outlet.id })}
    >
      <SectionHeader title={t("outlets.openingHours")} />
      <RowGroup>
        <HoursEditor hours={hoursField.value} onChange={hoursField.onChange} />
      </RowGroup>
      <SectionHeader title={t("outlets.closedDates")} />
      <ClosedDates dates={datesField.value} today={today} onChange={datesField.onChange} />
      <SectionHeader title={t("outlets.slots")} />
      <SlotFields control={form.control} />
    </FormScreen>
  );
}

export default function OutletHoursScreen({ route }) {
  const { t } = useTranslation("staff");
  const query = useOutlet(route.params.outletId);

  if (query.data) return <HoursForm outlet={query.data} />;
  return (
    <QueryScreen query={query} title={t("outlets.hours")}>
      <SkeletonHeading />
      <SkeletonRows count={1} />
      <SkeletonHeading />
      <SkeletonFields count={1} />
      <SkeletonHeading />
      <SkeletonFields count={2} />
    </QueryScreen>
  );
}
