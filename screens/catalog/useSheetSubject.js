import { useCallback, useState } from "react";

/** The state of a sheet about one list entry. `subject` outlives `closeSheet`, so that the sheet can animate out. */
export function useSheetSubject() {
  const [state, setState] = useState({ subject: null, isOpen: false });
  return {
    ...state,
    openSheet: useCallback((subject) => setState({ subject, isOpen: true }), []),
    closeSheet: () => setState(({ subject }) => ({ subject, isOpen: false })),
  };
}
