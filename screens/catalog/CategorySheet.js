import { useTranslation } from "react-i18next";

import NamesSheet from "./NamesSheet";
import { useSaveCategory } from "../../hooks/useCategories";
import { useStore } from "../../state/store";

/** Renames `category`, or creates one if it is not given. */
export default function CategorySheet({ category, onSaved, onClose, ...sheetProps }) {
  const { t } = useTranslation("staff");
  const saveCategory = useSaveCategory();

  function handleSaved(savedCategory) {
    onClose();
    onSaved?.(savedCategory);
  }

  return (
    <NamesSheet
      title={t(category ? "categories.edit" : "categories.new")}
      names={category?.names}
      langs={useStore().langs}
      loading={saveCategory.isPending}
      onSubmit={(names) => saveCategory.mutate({ categoryId: category?.id, names }, { onSuccess: handleSaved })}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
