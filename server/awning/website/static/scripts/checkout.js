import { submitInBackground } from "./forms.js";

document.addEventListener("change", ({ target: { dataset, form } }) => {
  // Choosing a day selects its first slot, so that the visible day is always the one that is booked.
  if (dataset.firstSlotStart) form.elements[dataset.slotField].value = dataset.firstSlotStart;
  if ("requote" in dataset) submitInBackground(form, {});
});
