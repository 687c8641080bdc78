import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import Button from "../Button";
import Screen from "../Screen";

/**
 * A staff editor: it submits `form` through `mutation`, confirms with a toast and goes back, and asks before
 * discarding edits. `buildVariables` converts the form's values to the mutation's. `renderAction` returns the
 * header's button, given a function that goes back without asking.
 */
export default function FormScreen({
  form,
  mutation,
  buildVariables = (values) => values,
  submitLabel,
  successMessage,
  renderAction,
  ...screenProps
}) {
  const { t } = useTranslation("staff");
  const closeScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  function finishEditing() {
    toast.success(successMessage ?? t("forms.saved"));
    closeScreen();
  }

  const submitForm = form.handleSubmit((values) =>
    mutation.mutate(buildVariables(values), { onSuccess: finishEditing }),
  );

  return (
    <Screen
      action={renderAction?.(closeScreen)}
      footer={
        <Button label={submitLabel ?? t("forms.saveChanges")} loading={mutation.isPending} onPress={submitForm} />
      }
      {...screenProps}
    />
  );
}
