import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import Button from "../Button";
import Notice from "../Notice";

/** A form's `Button`, below `notice`. While offline it is dimmed, and the notice says why. */
export default function SubmitButton({ notice, ...buttonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {isOnline ? notice : <Notice icon="cloud-offline-outline" message={t("errors.offline")} />}
      <Button dimmed={!isOnline} {...buttonProps} />
    </>
  );
}
