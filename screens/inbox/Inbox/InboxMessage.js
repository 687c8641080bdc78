import { useNavigation } from "@react-navigation/native";
import { openBrowserAsync } from "expo-web-browser";

import InboxMessageCard from "../../../components/InboxMessageCard";
import { useFormatters } from "../../../hooks/useFormatters";
import { useShopItem } from "../../../hooks/useShopCatalog";
import { parseStoreLink } from "../../../utils/storeLinks";

function ItemMessageCard({ itemId, ...cardProps }) {
  return <InboxMessageCard photoUrl={useShopItem(itemId).data?.photoUrl} {...cardProps} />;
}

export default function InboxMessage({ message }) {
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const { route } = parseStoreLink(message.linkUrl);
  const cardProps = {
    title: message.title,
    body: message.body,
    timeText: formatDayAndTime(message.createdAt),
    isUnread: !message.readAt,
    hasLink: Boolean(message.linkUrl),
    onPress: () => (route ? navigation.navigate(route.name, route.params) : openBrowserAsync(message.linkUrl)),
  };

  if (route?.name === "Item") return <ItemMessageCard itemId={route.params.itemId} {...cardProps} />;
  return <InboxMessageCard topic={route?.name === "Subscription" ? "subscription" : "news"} {...cardProps} />;
}
