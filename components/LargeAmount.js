import Text from "./Text";
import { useFormatters } from "../hooks/useFormatters";

const MAX_DISPLAY_LENGTH = 10;
const MAX_METRIC_LENGTH = 13;

function getVariant({ length }) {
  if (length <= MAX_DISPLAY_LENGTH) return "display";
  return length <= MAX_METRIC_LENGTH ? "metric" : "title";
}

/** The main amount of a card, in the largest style that keeps it on one line. */
export default function LargeAmount({ amountMinor, ...textProps }) {
  const amount = useFormatters().formatMoney(amountMinor);
  return (
    <Text variant={getVariant(amount)} {...textProps}>
      {amount}
    </Text>
  );
}
