import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";
import type { LocalPages } from "@/hooks/use-local";
import { Divider } from "./Card";
import { styles } from "./PagedList.styles";
import { ErrorState, LoadingState } from "./States";

interface PagedListProps<Item> extends Pick<
  FlatListProps<Item>,
  "renderItem" | "ListHeaderComponent" | "extraData"
> {
  pages: LocalPages<Item>;
  errorTitle: string;
  empty: ReactElement;
}

export function PagedList<Item extends { id: string }>({
  pages: { items, source, error, retry, loadMore },
  errorTitle,
  empty,
  ...list
}: PagedListProps<Item>): ReactElement {
  if (error) return <ErrorState title={errorTitle} error={error} onRetry={retry} />;
  if (!items) return <LoadingState />;
  return (
    <FlatList
      // A new search starts at the top, and paints one screen of rows before the rest.
      key={source}
      {...list}
      data={items}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      windowSize={7}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    />
  );
}
