import { useController } from "react-hook-form";

import SwitchRow from "../SwitchRow";

/** A react-hook-form field whose value is a boolean. Other props go to its `SwitchRow`. */
export default function FormSwitchField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
