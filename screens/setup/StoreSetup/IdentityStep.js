import { useNavigation } from "@react-navigation/native";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import ChoiceRow from "../../../components/ChoiceRow";
import FormImageField from "../../../components/form/FormImageField";
import FormTextField from "../../../components/form/FormTextField";
import Illustration from "../../../components/Illustration";
import PageIntro from "../../../components/PageIntro";
import RowGroup from "../../../components/RowGroup";
import { sizes } from "../../../theme";

const MODE_ILLUSTRATIONS = { single: "other", multi: "marketplace" };

export default function IdentityStep() {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { control } = useFormContext();
  const { field: modeField } = useController({ name: "mode" });

  return (
    <>
      <PageIntro title={t("setup.identityTitle")} message={t("setup.identityMessage")} />
      <Card>
        <FormTextField control={control} name="name" label={t("setup.storeName")} required autoCapitalize="words" />
        <FormImageField control={control} name="logoUrl" addLabel={t("setup.addLogo")} hint={t("setup.logoHint")} />
      </Card>
      <RowGroup>
        {Object.entries(MODE_ILLUSTRATIONS).map(([mode, illustration]) => (
          <ChoiceRow
            key={mode}
            leading={<Illustration name={illustration} size={sizes.touchTarget} />}
            title={t(`setup.modes.${mode}`)}
            subtitle={t(`setup.modeHints.${mode}`)}
            selected={modeField.value === mode}
            onPress={() => modeField.onChange(mode)}
          />
        ))}
      </RowGroup>
      <Button variant="link" label={t("setup.findStoreInstead")} onPress={() => navigation.navigate("FindStore")} />
    </>
  );
}
