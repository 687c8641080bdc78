import { useTranslation } from "react-i18next";

import Avatar from "../../../components/Avatar";
import Button from "../../../components/Button";
import CallButton from "../../../components/CallButton";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import { useFormatters } from "../../../hooks/useFormatters";
import { openDirections } from "../../../utils/directions";
import { calculateDistanceKm } from "../../../utils/distance";
import { isHeadingToCustomer } from "../../../utils/tasks";

function ContactRow({ contact, isCustomer, title = contact.name }) {
  const { t } = useTranslation("staff");
  return (
    <ListRow
      leading={isCustomer ? <Avatar name={contact.name} /> : <IconTile icon="storefront-outline" />}
      title={title}
      subtitle={contact.address}
      trailing={<CallButton phone={contact.phone} label={t("agents.call", { name: contact.name })} />}
      unpadded
    />
  );
}

/** Where the task takes the agent next, and before pickup also where it ends. */
export default function DestinationCard({ task, position }) {
  const { t } = useTranslation("staff");
  const { formatDistance } = useFormatters();
  const isCustomerNext = isHeadingToCustomer(task);
  const [contact, otherContact] = isCustomerNext ? [task.customer, task.outlet] : [task.outlet, task.customer];
  const hasSecondStop = task.status === "assigned" && task.fulfillmentType !== "visit";
  const distance = position && formatDistance(calculateDistanceKm(position, contact));

  return (
    <Card>
      <ContactRow contact={contact} isCustomer={isCustomerNext} />
      {contact.instructions ? <Notice icon="chatbox-outline" message={contact.instructions} /> : null}
      {contact.approximate && <Notice tone="neutral" icon="location-outline" message={t("agent.approximate")} />}
      <Button
        small
        variant="secondary"
        icon="navigate"
        label={[t("agent.navigate"), distance].filter(Boolean).join(" · ")}
        onPress={() => openDirections(contact)}
      />
      {hasSecondStop && (
        <>
          <Divider />
          <ContactRow
            contact={otherContact}
            isCustomer={!isCustomerNext}
            title={t("agent.thenTo", { name: otherContact.name })}
          />
        </>
      )}
    </Card>
  );
}
