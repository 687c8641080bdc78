import { t } from "i18next";
import { toast } from "sonner-native";

import Icon from "../../components/Icon";

const DURATION_MS = 6000;

/** Shows a toast with a button that calls `onOpen`. A later toast with the same `id` replaces it. */
export function showLinkToast({ id, icon, title, description, onOpen }) {
  toast.info(title, {
    id,
    description,
    icon: <Icon name={icon} size={20} color="onPrimary" />,
    duration: DURATION_MS,
    action: {
      label: t("chat.view"),
      onClick: () => {
        toast.dismiss(id);
        onOpen();
      },
    },
  });
}
