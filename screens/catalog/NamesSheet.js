import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { fillMissingNames } from "./languageNames";
import Button from "../../components/Button";
import FormTextField from "../../components/form/FormTextField";
import Sheet from "../../components/Sheet";
import { confirmDiscard } from "../../hooks/useDiscardGuard";
import { useStore } from "../../state/store";
import { getLanguage } from "../../utils/languages";

/** Edits `names` in each of `langs`, of which the first is required. `children` follow the save button. */
export default function NamesSheet({ visible, title, names, langs, loading, onSubmit, onClose, children }) {
  const { t } = useTranslation("staff");
  const hasOneLanguage = useStore().langs.length === 1;
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm();
  const { isDirty } = formState;

  const resetNames = useEffectEvent(() => reset(fillMissingNames(names, langs)));
  useEffect(() => {
    if (visible) resetNames();
  }, [visible]);

  async function requestClose() {
    setIsConfirming(true);
    if (!isDirty || (await confirmDiscard(t))) onClose();
    setIsConfirming(false);
  }

  return (
    <Sheet visible={visible && !isConfirming} title={title} onClose={requestClose}>
      {langs.map((lang, index) => (
        <FormTextField
          key={lang}
          control={control}
          name={lang}
          label={hasOneLanguage ? t("common.name") : t("languages.nameIn", { language: getLanguage(lang).englishName })}
          required={index === 0}
        />
      ))}
      <Button label={t("common.save")} loading={loading} onPress={handleSubmit((values) => onSubmit(values))} />
      {children}
    </Sheet>
  );
}
