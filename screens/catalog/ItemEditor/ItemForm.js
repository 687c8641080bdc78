import { memo, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import BasicsCard from "./BasicsCard";
import DetailsCard from "./DetailsCard";
import OptionGroupsEditor from "./OptionGroupsEditor";
import PhotoField from "./PhotoField";
import StockCard from "./StockCard";
import TranslationsRow from "./TranslationsRow";
import { buildItemBody, useItemForm } from "./useItemForm";
import DeleteButton from "../../../components/DeleteButton";
import FormScreen from "../../../components/form/FormScreen";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useCreateItem, useDeleteItem, useUpdateItem } from "../../../hooks/useItems";
import { useStore } from "../../../state/store";
import { localizeName } from "../../../utils/languages";
import { listSellingOutlets } from "../stock";
import { useStockEdits } from "../useStockEdits";

const ItemFormContent = memo(function ItemFormContent({ form, item, outlets }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const { control } = form;
  const { field: optionGroups } = useController({ control, name: "optionGroups" });
  const sellingOutlets = listSellingOutlets(outlets, useWatch({ control, name: "outletId" }));
  const stockEdits = useStockEdits(item);
  const [isEditingOptions, setIsEditingOptions] = useState(false);
  const createItem = useCreateItem();
  const updateItem = useUpdateItem();
  const deleteItem = useDeleteItem();

  function handleSaveError(error) {
    stockEdits.handleSaveError(error);
    if (error.code === "sku_taken") form.setError("sku", { message: t("errors.sku_taken") }, { shouldFocus: true });
  }

  function buildVariables(values) {
    const body = buildItemBody(item, values, form.formState.defaultValues);
    return { itemId: item?.id, ...body, stock: stockEdits.listChanges(sellingOutlets, values.trackStock) };
  }

  if (isEditingOptions) {
    return (
      <OptionGroupsEditor
        groups={optionGroups.value}
        onChange={optionGroups.onChange}
        onClose={() => setIsEditingOptions(false)}
      />
    );
  }

  const groupNames = optionGroups.value.map((group) => localizeName(group.names, store.defaultLang));

  return (
    <FormScreen
      title={t(item ? "itemEditor.editTitle" : "itemEditor.newTitle")}
      form={form}
      hasOtherEdits={stockEdits.isDirty}
      mutation={item ? updateItem : createItem}
      buildVariables={buildVariables}
      onError={handleSaveError}
      submitLabel={item ? undefined : t("itemEditor.save")}
      successMessage={item ? undefined : t("itemEditor.added")}
      renderAction={(closeScreen) =>
        item && (
          <DeleteButton
            label={t("itemEditor.delete")}
            question={t("itemEditor.deleteTitle", { itemName: localizeName(item.names, store.defaultLang) })}
            message={t("itemEditor.deleteMessage")}
            disabled={deleteItem.isPending}
            onConfirm={() => deleteItem.mutate(item.id, { onSuccess: closeScreen })}
          />
        )
      }
    >
      <PhotoField control={control} />
      <BasicsCard control={control} outlets={outlets} item={item} />
      {store.kind === "product" && <StockCard control={control} outlets={sellingOutlets} edits={stockEdits} />}
      <RowGroup>
        {store.langs.length > 1 && <TranslationsRow control={control} />}
        <ListRow
          icon="options-outline"
          title={t("optionGroups.title")}
          subtitle={groupNames.join(" · ") || t("optionGroups.hint")}
          onPress={() => setIsEditingOptions(true)}
        />
      </RowGroup>
      <DetailsCard control={control} />
    </FormScreen>
  );
});

/** `useForm` renders its component twice on mount, so the fields are in a memoised child. */
export default function ItemForm({ item, outlets, initialCategoryId }) {
  const form = useItemForm(item, outlets, initialCategoryId);
  return <ItemFormContent form={form} item={item} outlets={outlets} />;
}
