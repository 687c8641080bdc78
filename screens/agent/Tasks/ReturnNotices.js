import { useTranslation } from "react-i18next";

import Notice from "../../../components/Notice";
import { markTaskReturned, useDutyStore } from "../../../state/duty";

/** Reminds the agent of the goods that they still carry from failed and cancelled tasks. */
export default function ReturnNotices({ taskStates }) {
  const { t } = useTranslation("staff");
  const returnedTaskIds = useDutyStore((state) => state.returnedTaskIds);

  return taskStates
    .filter(({ id, returnRequired }) => returnRequired && !returnedTaskIds.includes(id))
    .map(({ id, orderNumber, cancelled }) => (
      <Notice
        key={id}
        icon="return-down-back"
        message={t(cancelled ? "agent.returnCancelledGoods" : "agent.returnGoods", { number: orderNumber })}
        actionLabel={t("common.done")}
        onPress={() => markTaskReturned(id)}
      />
    ));
}
