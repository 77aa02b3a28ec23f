import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { styles } from "./CardList.styles";

/** Spaced like a `Page`, for cards that may be too many to draw at once. */
export function CardList<Item>(props: FlatListProps<Item>): ReactElement {
  return <FlatList windowSize={7} contentContainerStyle={styles.content} {...props} />;
}
