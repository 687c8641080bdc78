import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import PickerField from "../../../components/form/PickerField";
import SelectSheet from "../../../components/SelectSheet";
import { useCategories } from "../../../hooks/useCategories";
import { useSelectedOutletId } from "../../../state/outlet";
import CategorySheet from "../CategorySheet";

const NEW_CATEGORY = "new";

export default function CategoryField({ control, style }) {
  const { t } = useTranslation("staff");
  const { field } = useController({ control, name: "categoryId" });
  const { data: categories = [] } = useCategories(useSelectedOutletId());
  const [isSelecting, setIsSelecting] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  // The sheet has its own form and mutation, so it mounts on its first use.
  const [hasStartedCreating, setHasStartedCreating] = useState(false);
  if (isCreating && !hasStartedCreating) setHasStartedCreating(true);

  return (
    <>
      <PickerField
        label={t("itemEditor.category")}
        valueText={categories.find((category) => category.id === field.value)?.name}
        placeholder={t("itemEditor.noCategory")}
        onPress={() => setIsSelecting(true)}
        style={style}
      />
      <SelectSheet
        visible={isSelecting}
        title={t("itemEditor.category")}
        options={[
          { value: null, label: t("itemEditor.noCategory") },
          ...categories.map((category) => ({ value: category.id, label: category.name })),
          { value: NEW_CATEGORY, label: t("itemEditor.newCategory") },
        ]}
        value={field.value}
        onSelect={(value) => (value === NEW_CATEGORY ? setIsCreating(true) : field.onChange(value))}
        onClose={() => setIsSelecting(false)}
      />
      {hasStartedCreating && (
        <CategorySheet
          visible={isCreating}
          onSaved={(category) => field.onChange(category.id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
