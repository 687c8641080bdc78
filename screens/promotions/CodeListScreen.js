import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import NoResults from "../../components/NoResults";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import Skeleton from "../../components/Skeleton";
import { SkeletonPicture } from "../../components/SkeletonShapes";

/** The frame of a searchable list of promos or gift cards. `search` and `emptyState` are their components' props. */
export default function CodeListScreen({
  title,
  query,
  isFiltered,
  search,
  emptyState,
  createLabel,
  onCreate,
  renderItem,
}) {
  const isSearching = isFiltered || query.isPlaceholderData;
  const hasItems = isSearching || query.data?.length > 0;

  return (
    <Screen
      title={title}
      scrollable={false}
      footer={hasItems && <Button icon="add" label={createLabel} onPress={onCreate} />}
    >
      <PagedList
        query={query}
        header={hasItems && <SearchField {...search} />}
        skeleton={
          <Skeleton>
            <SkeletonPicture height={46} />
            <SkeletonPicture height={112} />
            <SkeletonPicture height={112} />
            <SkeletonPicture height={112} />
          </Skeleton>
        }
        empty={
          isSearching ? (
            <NoResults />
          ) : (
            <EmptyState actionLabel={createLabel} actionIcon="add" onAction={onCreate} {...emptyState} />
          )
        }
        renderItem={renderItem}
      />
    </Screen>
  );
}
