import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { type Tone, useHasLargeText } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { useStyles } from "./ListRow.styles";
import { Row } from "./Stack";
import { Text } from "./Text";

interface ListRowProps {
  title: string;
  detail?: string;
  /** A third line. */
  footnote?: string;
  icon?: IconName;
  /** Of the title and the icon. */
  tone?: Tone;
  leading?: ReactNode;
  /** In place of the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  /** Cuts each text to one line. */
  truncate?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  footnote,
  icon,
  tone,
  leading,
  trailing,
  truncate,
  onPress,
  disabled,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const lines = truncate ? 1 : undefined;
  const isStacked = useHasLargeText();
  const extras =
    isStacked && (leading || trailing) ? (
      <Row wrap>
        {leading}
        {trailing}
      </Row>
    ) : null;
  const chevron =
    onPress && !disabled ? <Icon name="chevron-forward" size={18} tone="muted" /> : null;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} tone={disabled ? "muted" : (tone ?? "muted")} /> : null}
      {isStacked ? null : leading}
      <View style={styles.words}>
        {leading ? extras : null}
        <Text variant="strong" tone={disabled ? "muted" : tone} numberOfLines={lines}>
          {title}
        </Text>
        {[detail, footnote].map((line, place) =>
          line ? (
            <Text key={place} variant="caption" tone="muted" numberOfLines={lines}>
              {line}
            </Text>
          ) : null
        )}
        {leading ? null : extras}
      </View>
      {isStacked ? chevron : (trailing ?? chevron)}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      testID={testID}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}
