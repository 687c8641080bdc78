import FormNumberField from "./FormNumberField";
import { useFormatters } from "../../hooks/useFormatters";
import { useStore } from "../../state/store";

const MAX_AMOUNT_MINOR = 10 ** 10;

/** A `FormNumberField` whose value is in minor units of the store's currency. */
export default function FormMoneyField(props) {
  const { currencyExponent } = useStore();
  const { getCurrencySymbol } = useFormatters();
  return <FormNumberField exponent={currencyExponent} max={MAX_AMOUNT_MINOR} prefix={getCurrencySymbol()} {...props} />;
}
