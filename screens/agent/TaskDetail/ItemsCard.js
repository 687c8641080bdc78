import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import Notice from "../../../components/Notice";
import OrderLines from "../../../components/order/OrderLines";
import OrderThumbnails from "../../../components/order/OrderThumbnails";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { layout, spacing } from "../../../theme";

export default function ItemsCard({ task, initiallyExpanded }) {
  const { t } = useTranslation("staff");
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);

  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={spacing.md}
        onPress={() => setIsExpanded(!isExpanded)}
        style={layout.tightRow}
      >
        {!isExpanded && <OrderThumbnails photoUrls={task.photoUrls} />}
        <Text variant="label" style={isExpanded && layout.fill}>
          {t("common.itemCount", { count: task.itemCount })}
        </Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
      </Touchable>
      {isExpanded && <OrderLines lines={task.lines} />}
      {task.note ? <Notice icon="create-outline" message={task.note} /> : null}
    </Card>
  );
}
