import { useState } from "react";

import { useDebouncedValue } from "./useDebouncedValue";

/** The state of a search field. `searchText` is `typedText`, trimmed and debounced. */
export function useSearchText() {
  const [typedText, setTypedText] = useState("");
  return { typedText, setTypedText, searchText: useDebouncedValue(typedText.trim()) };
}
