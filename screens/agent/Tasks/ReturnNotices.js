import { useTranslation } from "react-i18next";

import Notice from "../../../components/Notice";
import { markTaskReturned, useDutyStore } from "../../../state/duty";

/** Reminds the agent of the goods that they still carry from failed and cancelled tasks. */
export default function ReturnNotices({ taskStates }) {
  const { t } = useTranslation("staff");
  const returnedTaskIds = useDutyStore((state) => state.returnedTaskIds);
  // Ids are time-ordered, and a retry's task takes over the goods of the earlier attempt.
  const isRetried = (task) =>
    taskStates.some(({ id, orderNumber }) => orderNumber === task.orderNumber && id > task.id);

  return taskStates
    .filter((task) => task.returnRequired && !returnedTaskIds.includes(task.id) && !isRetried(task))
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
