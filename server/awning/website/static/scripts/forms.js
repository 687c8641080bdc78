// Every form works without this script. With it, a form or button marked `data-async` is submitted in the background,
// and only the elements marked `data-region` are updated from the page that the server returns.
const REQUEST_TIMEOUT_MS = 15_000;
const ERROR_DISPLAY_MS = 5000;

const listRegions = (page) => [...page.querySelectorAll("[data-region]")];
// The server's markup, not the live DOM's, so that an unchanged region keeps what the visitor opened or typed.
const htmlByRegionId = new Map(listRegions(document).map((region) => [region.id, region.innerHTML]));
let lastRequest = Promise.resolve();

function revealSelections(root) {
  for (const chip of root.querySelectorAll(".chip[aria-current], .chip:has(:checked)")) {
    const row = chip.closest(".chips");
    row.scrollLeft = chip.offsetLeft + (chip.offsetWidth - row.offsetWidth) / 2;
  }
  for (const slot of root.querySelectorAll(".times .slot:has(:checked)")) {
    slot.parentElement.scrollTop = slot.offsetTop - slot.parentElement.offsetHeight / 2;
  }
}

function updateRegion({ id, innerHTML }) {
  const region = document.getElementById(id);
  if (!region || htmlByRegionId.get(id) === innerHTML) return;
  const focusKey = region.contains(document.activeElement) && document.activeElement.dataset.focusKey;
  htmlByRegionId.set(id, innerHTML);
  region.innerHTML = innerHTML;
  revealSelections(region);
  if (focusKey) region.querySelector(`[data-focus-key="${focusKey}"]`)?.focus({ preventScroll: true });
}

async function fetchAndApply(url, options, expectedUrl) {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) return response;
  if (new URL(response.url).pathname === new URL(expectedUrl, location.href).pathname) {
    listRegions(new DOMParser().parseFromString(await response.text(), "text/html")).forEach(updateRegion);
  } else {
    location.assign(response.url);
  }
  return response;
}

/** Runs requests one at a time, because each one replaces the cookies that the next one sends. */
function enqueueRequest(url, options, expectedUrl) {
  const request = Promise.allSettled([lastRequest]).then(() => fetchAndApply(url, options, expectedUrl));
  lastRequest = request;
  return request;
}

export function refreshPage(url) {
  return enqueueRequest(url, {}, url);
}

export function showNetworkError() {
  const toast = document.getElementById("network-error");
  toast.hidden = false;
  setTimeout(() => (toast.hidden = true), ERROR_DISPLAY_MS);
}

/** Repeats a refused submission as a navigation, so that the browser shows the server's explanation. */
function submitWithNavigation(action, body) {
  const form = Object.assign(document.createElement("form"), { action, method: "post" });
  for (const [name, value] of body) {
    form.append(Object.assign(document.createElement("input"), { type: "hidden", name, value }));
  }
  document.body.append(form);
  form.submit();
}

export async function submitInBackground(form, extraFields) {
  const body = new URLSearchParams([...new FormData(form), ...Object.entries(extraFields)]);
  // A reset would erase what the visitor types while the request is pending.
  let isEdited = false;
  form.addEventListener("input", () => (isEdited = true), { once: true });
  try {
    const response = await enqueueRequest(form.action, { method: "POST", body }, location.href);
    if (!response.ok) submitWithNavigation(form.action, body);
    else if ("reset" in form.dataset && !isEdited) form.reset();
  } catch {
    showNetworkError();
  }
}

document.addEventListener("submit", async (event) => {
  const { target: form, submitter } = event;
  // Each click on a cart button counts. Any other button ignores clicks while it is pending.
  if (submitter.ariaBusy && !submitter.closest(".stepper, .tile-action")) return event.preventDefault();
  submitter.ariaBusy = "true";
  if (!submitter.closest("[data-async]")) return;
  event.preventDefault();
  await submitInBackground(form, submitter.name ? { [submitter.name]: submitter.value } : {});
  submitter.ariaBusy = null;
});

// A page that the browser restores from its history shows the cart and the buttons as they were when it was left.
window.addEventListener("pageshow", ({ persisted }) => {
  if (!persisted && performance.getEntriesByType("navigation")[0].type !== "back_forward") return;
  document.querySelectorAll("[aria-busy]").forEach((button) => (button.ariaBusy = null));
  if (document.getElementById("cart-bar")) refreshPage(location.href).catch(showNetworkError);
});

// Reading positions any earlier would force a layout before the first paint.
window.addEventListener("load", () => revealSelections(document));
