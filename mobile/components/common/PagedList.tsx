import { type ReactElement, useCallback, useMemo, useState } from "react";
import { FlatList, type FlatListProps, useWindowDimensions } from "react-native";
import useLatestCallback from "use-latest-callback";
import type { LocalPages } from "@/hooks/use-local";
import { SHORTEST_ROW } from "@/theme";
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

interface ListView {
  source: string | undefined;
  /**
   * Keys by the place that an item first had. A new search then takes over the rows of the last,
   * which is quicker than mounting them, while a change within one search moves each with its item.
   */
  places: Map<string, string>;
  /** A scrolled list is mounted anew for the next search, to start at the top. */
  mounts: number;
  isScrolled?: true;
}

/** In screens. Most searches are replaced by the next keystroke before anyone scrolls them. */
const DRAWN = { atTop: 1.5, scrolled: 7 };

export function PagedList<Item extends { id: string }>({
  pages: { items, source, error, retry, loadMore },
  errorTitle,
  empty,
  ...list
}: PagedListProps<Item>): ReactElement {
  const [view, setView] = useState<ListView>({ source: undefined, places: new Map(), mounts: 0 });
  if (items && source !== view.source) {
    setView({
      source,
      places: new Map(items.map(({ id }, place) => [id, `place ${place}`])),
      mounts: view.mounts + (view.isScrolled ? 1 : 0),
    });
  }
  const keyOf = useCallback(({ id }: Item) => view.places.get(id) ?? id, [view.places]);
  // Steady props spare each keystroke a drawing of the list before its search can start.
  const onEndReached = useLatestCallback(loadMore);
  const onFirstScroll = useCallback(() => setView((shown) => ({ ...shown, isScrolled: true })), []);
  // On the web, a list whose rows change height loses track of them and draws all that it has.
  // So until it is scrolled, it is given only enough to overflow the window.
  const screenful = Math.ceil(useWindowDimensions().height / SHORTEST_ROW);
  const given = useMemo(
    () => (view.isScrolled ? items : items?.slice(0, screenful)),
    [items, view.isScrolled, screenful]
  );

  if (error) return <ErrorState title={errorTitle} error={error} onRetry={retry} />;
  if (!items) return <LoadingState />;
  return (
    <FlatList
      key={view.mounts}
      {...list}
      data={given}
      keyExtractor={keyOf}
      onEndReached={given?.length === items.length ? onEndReached : null}
      onEndReachedThreshold={2}
      windowSize={view.isScrolled ? DRAWN.scrolled : DRAWN.atTop}
      onScroll={view.isScrolled ? undefined : onFirstScroll}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={items.length === 0 ? empty : null}
      // Stretched content never changes size, and so would not ask for the next page.
      contentContainerStyle={items.length === 0 && styles.filling}
      keyboardShouldPersistTaps="handled"
    />
  );
}
