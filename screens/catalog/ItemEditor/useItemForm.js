import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";

import { useSelectedOutletId } from "../../../state/outlet";
import { useMembership } from "../../../state/store";
import { fillMissingNames } from "../languageNames";

// Kitchens cook to order, so their new items start without stock tracking.
const UNTRACKED_BUSINESS_TYPES = ["food", "catering"];

function buildFormValues(store, item) {
  return {
    names: fillMissingNames(item.names, store.langs),
    priceMinor: item.priceMinor ?? null,
    categoryId: item.categoryId ?? null,
    outletId: item.outletId ?? null,
    description: item.description ?? "",
    packSize: item.packSize ?? "",
    sku: item.sku ?? "",
    taxRateBps: item.taxRateBps ?? null,
    photos: item.photos ?? [],
    optionGroups: item.optionGroups ?? [],
    durationMin: item.durationMin ?? null,
    trackStock: item.trackStock ?? !UNTRACKED_BUSINESS_TYPES.includes(store.businessType),
    active: item.active ?? true,
  };
}

/** The form of `item`, or of a new item if it is undefined. */
export function useItemForm(item, outlets, initialCategoryId) {
  const { store, outletId: ownOutletId } = useMembership();
  const vendorId = useSelectedOutletId() ?? (outlets.length === 1 ? outlets[0].id : null);
  const newItem = { categoryId: initialCategoryId, outletId: store.mode === "multi" ? vendorId : ownOutletId };
  const form = useForm({ defaultValues: buildFormValues(store, item ?? newItem) });
  const { isDirty } = form.formState;
  const [initialItem] = useState(item);

  // The first render may show a cached item. Fresh data replaces it until the user edits a field.
  const showItem = useEffectEvent((fetchedItem) => !isDirty && form.reset(buildFormValues(store, fetchedItem)));
  useEffect(() => {
    if (item && item !== initialItem) showItem(item);
  }, [item, initialItem]);

  return form;
}

/** An update of `item` has only the edited fields, so that it keeps a colleague's changes to the others. */
export function buildItemBody(item, values, defaultValues) {
  const isEdited = (name) => JSON.stringify(values[name]) !== JSON.stringify(defaultValues[name]);
  const body = { ...values, sku: values.sku.trim() || null };
  return item ? Object.fromEntries(Object.entries(body).filter(([name]) => isEdited(name))) : body;
}
