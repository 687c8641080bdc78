import { submitInBackground } from "./forms.js";

document.addEventListener("change", ({ target }) => {
  if ("requote" in target.dataset) submitInBackground(target.form, {});
});
