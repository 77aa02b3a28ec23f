import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, type Ref, useContext } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Header, type HeaderProps } from "./Header";
import { Pinned } from "./Pinned";
import { useStyles } from "./Screen.styles";

interface PageProps {
  children: ReactNode;
  /** False for content that brings its own list and padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
}

/** A screen's body. A tab uses it alone, since Event home has the header. */
export function Page({ children, scroll = true, scrollRef, footer }: PageProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const clearOfHomeBar = { paddingBottom: isAboveTabBar ? 0 : bottom };
  return (
    <View style={[styles.fill, !footer && clearOfHomeBar]}>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.padded]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, styles.column]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footerBar, clearOfHomeBar]}>
          <View style={[styles.column, styles.footer]}>
            <Pinned>{footer}</Pinned>
          </View>
        </View>
      ) : null}
    </View>
  );
}

export function Screen({
  children,
  scroll,
  scrollRef,
  footer,
  ...header
}: HeaderProps & PageProps): ReactElement {
  return (
    <View style={useStyles().fill}>
      <Header {...header} />
      <Page {...{ scroll, scrollRef, footer }}>{children}</Page>
    </View>
  );
}
