import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import SubmitButton from "./SubmitButton";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsUploadingImage } from "../../hooks/useImageUpload";
import Screen from "../Screen";

/**
 * A staff editor: it submits `form` through `mutation`, confirms with a toast and goes back, and asks before
 * discarding edits. `buildVariables` converts the form's values to the mutation's. `renderAction` returns the
 * header's button, given a function that goes back without asking. `hasOtherEdits` covers state outside `form`.
 * `onSaved` gets the mutation's result after going back. `footerNotice` is pinned above the submit button.
 */
export default function FormScreen({
  form,
  mutation,
  buildVariables = (values) => values,
  submitLabel,
  successMessage,
  renderAction,
  footerNotice,
  hasOtherEdits = false,
  onSaved,
  onError,
  ...screenProps
}) {
  const { t } = useTranslation("staff");
  const isUploadingImage = useIsUploadingImage();
  const closeScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty || hasOtherEdits);

  function finishEditing(result) {
    toast.success(successMessage ?? t("forms.saved"));
    closeScreen();
    onSaved?.(result);
  }

  const submitForm = form.handleSubmit((values) =>
    mutation.mutate(buildVariables(values), { onSuccess: finishEditing, onError }),
  );

  return (
    <Screen
      action={renderAction?.(closeScreen)}
      footer={
        <SubmitButton
          notice={footerNotice}
          label={submitLabel ?? t("forms.saveChanges")}
          loading={mutation.isPending || isUploadingImage}
          onPress={submitForm}
        />
      }
      {...screenProps}
    />
  );
}
