import QueryFallback from "./QueryFallback";
import Screen from "./Screen";
import Skeleton from "./Skeleton";

/** What a screen shows until `query` has data. `children` or `cardHeights` go to its `Skeleton`. */
export default function QueryScreen({ query, title, cardHeights = [190, 140, 140], children }) {
  return (
    <Screen avoidsKeyboard={false} title={title}>
      <QueryFallback query={query} skeleton={<Skeleton cardHeights={cardHeights}>{children}</Skeleton>} />
    </Screen>
  );
}
