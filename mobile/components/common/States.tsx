import { messageOf } from "@event-organizer/door";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { useColors } from "@/theme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { useStyles } from "./States.styles";
import { Text } from "./Text";

export function LoadingState({ label = "Loading" }: { label?: string }): ReactElement {
  return (
    <View style={useStyles().state}>
      <ActivityIndicator size="large" color={useColors().accent} aria-label={label} />
      <Text tone="muted" centered>
        {label}
      </Text>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.emblem}>
        <Icon name={icon} size={30} tone="muted" />
      </View>
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" centered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps {
  /** What failed, such as "Could not load the team". */
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={messageOf(error)}>
      <Button label="Try again" icon="refresh-outline" weight="outlined" onPress={onRetry} />
    </EmptyState>
  );
}
