import QueryFallback from "./QueryFallback";
import Screen from "./Screen";
import Skeleton from "./Skeleton";

/** What a screen shows until `query` has data. `cardHeights` gives the skeleton the shape of the content. */
export default function QueryScreen({ query, title, cardHeights = [190, 140, 140] }) {
  return (
    <Screen title={title}>
      <QueryFallback query={query} skeleton={<Skeleton cardHeights={cardHeights} />} />
    </Screen>
  );
}
