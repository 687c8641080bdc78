import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import FormTextField from "../../../components/form/FormTextField";
import ListRow from "../../../components/ListRow";
import Sheet from "../../../components/Sheet";
import { useUpdateCustomerNote } from "../../../hooks/useCustomers";
import { getDisplayName } from "../../../utils/displayName";

const MAX_NOTE_LENGTH = 5000;

export default function CustomerNoteRow({ customer }) {
  const { t } = useTranslation("staff");
  const [isOpen, setIsOpen] = useState(false);
  // The form outlives the sheet, so that closing the sheet by accident keeps the typed text.
  const { control, handleSubmit } = useForm({ values: { text: customer.note } });
  const updateNote = useUpdateCustomerNote(customer.id);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ListRow
        icon="create-outline"
        title={t("customers.note")}
        subtitle={customer.note || t("customers.addNote")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={getDisplayName(customer)} onClose={closeSheet}>
        <FormTextField
          control={control}
          name="text"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          label={t("customers.note")}
          hint={t("customers.noteHint")}
        />
        <Button
          label={t("customers.saveNote")}
          loading={updateNote.isPending}
          onPress={handleSubmit((body) => updateNote.mutate(body, { onSuccess: closeSheet }))}
        />
      </Sheet>
    </>
  );
}
