import { type ReactElement, useState } from "react";
import { FlatList, type FlatListProps } from "react-native";
import type { LocalPages } from "@/hooks/use-local";
import { Divider } from "./Card";
import { styles } from "./PagedList.styles";
import { ErrorState, LoadingState } from "./States";

interface PagedListProps<Item> extends Pick<
  FlatListProps<Item>,
  "renderItem" | "ListHeaderComponent" | "extraData" | "keyExtractor"
> {
  pages: LocalPages<Item>;
  errorTitle: string;
  empty: ReactElement;
}

/** In screens. Most searches are replaced by the next keystroke before anyone scrolls them. */
const DRAWN = { atTop: 1.5, scrolled: 7 };

export function PagedList<Item extends { id: string }>({
  pages: { items, source, error, retry, loadMore },
  errorTitle,
  empty,
  ...list
}: PagedListProps<Item>): ReactElement {
  const [scrolled, setScrolled] = useState<{ source: typeof source } | null>(null);
  const [mounts, setMounts] = useState(0);
  // A new search starts at the top. A list that is there already keeps its rows, which is quicker.
  if (scrolled && scrolled.source !== source) {
    setScrolled(null);
    setMounts(mounts + 1);
  }
  if (error) return <ErrorState title={errorTitle} error={error} onRetry={retry} />;
  if (!items) return <LoadingState />;
  return (
    <FlatList
      key={mounts}
      {...list}
      data={items}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      windowSize={scrolled ? DRAWN.scrolled : DRAWN.atTop}
      onScroll={scrolled ? undefined : () => setScrolled({ source })}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    />
  );
}
