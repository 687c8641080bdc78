import { useTranslation } from "react-i18next";

import Card from "../Card";
import FormTextField from "../form/FormTextField";

/** The form's `name` field, for a customer whose profile has none. */
export default function NameCard({ control }) {
  const { t } = useTranslation();

  return (
    <Card>
      <FormTextField control={control} name="name" label={t("common.name")} required autoComplete="name" />
    </Card>
  );
}
