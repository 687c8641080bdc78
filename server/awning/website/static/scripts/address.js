import { submitInBackground } from "./forms.js";

const SEARCH_DEBOUNCE_MS = 250;
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 15_000 };

const queryInput = document.getElementById("place-query");
const positionButton = document.getElementById("use-position");
const positionError = document.getElementById("position-error");
let searchTimer;

queryInput.addEventListener("input", () => {
  clearTimeout(searchTimer);
  searchTimer = setTimeout(() => submitInBackground(queryInput.form, {}), SEARCH_DEBOUNCE_MS);
});

// Enter would save the address, and typing has already started the search.
queryInput.addEventListener("keydown", (event) => {
  if (event.key === "Enter") event.preventDefault();
});

positionButton.addEventListener("click", async () => {
  positionButton.ariaBusy = "true";
  positionError.hidden = true;
  try {
    const { coords } = await new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
    );
    const position = JSON.stringify({ lat: coords.latitude, lon: coords.longitude });
    await submitInBackground(queryInput.form, { browser_position: position });
  } catch {
    positionError.hidden = false;
  }
  positionButton.ariaBusy = null;
});
