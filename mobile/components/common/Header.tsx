import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSessionStore } from "@/stores/session";
import { Badge } from "./Badge";
import { useStyles } from "./Header.styles";
import { IconButton } from "./IconButton";
import { Pinned } from "./Pinned";
import { Text } from "./Text";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A screen with nothing behind it: a large title and no Back. */
  root?: boolean;
  /** In place of leaving the screen. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function DemoMark(): ReactElement | null {
  const demo = useSessionStore((state) => state.demo);
  return demo ? <Badge label="Demo" tone="warning" /> : null;
}

interface HeaderBarProps extends Omit<HeaderProps, "title" | "subtitle"> {
  children: ReactNode;
}

/** A header around words of the screen's own. */
export function HeaderBar({ root, onBack, actions, children }: HeaderBarProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Pinned>
      <View style={[!root && styles.bar, { paddingTop: top }]}>
        <View style={[styles.content, root && styles.rootContent]}>
          {root ? null : (
            <IconButton icon="chevron-back" label="Back" onPress={onBack ?? navigation.goBack} />
          )}
          <View style={styles.words}>{children}</View>
          <DemoMark />
          {actions}
        </View>
      </View>
    </Pinned>
  );
}

export function Header({ title, subtitle, ...bar }: HeaderProps): ReactElement {
  return (
    <HeaderBar {...bar}>
      <Text
        role="heading"
        variant={bar.root ? "title" : subtitle ? "strong" : "heading"}
        numberOfLines={1}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </HeaderBar>
  );
}
