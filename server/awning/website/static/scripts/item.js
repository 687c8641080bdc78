const qtyInput = document.getElementById("qty");

for (const button of document.querySelectorAll("[data-step]")) {
  button.addEventListener("click", () => qtyInput.stepUp(Number(button.dataset.step)));
}

// A selection beyond a group's maximum replaces an earlier one.
for (const group of document.querySelectorAll("[data-max-selections]")) {
  group.addEventListener("change", ({ target }) => {
    const otherSelections = [...group.querySelectorAll(":checked")].filter((input) => input !== target);
    if (target.checked && otherSelections.length >= Number(group.dataset.maxSelections))
      otherSelections[0].checked = false;
  });
}
