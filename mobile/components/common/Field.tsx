import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";
import { useColors } from "@/theme";
import { useStyles } from "./Field.styles";
import { Icon, type IconName } from "./Icon";
import { useTextLimit } from "./Pinned";
import { Text } from "./Text";

interface Labelling {
  label: string;
  /** For a field whose icon and placeholder say what it is. Screen readers still get the label. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above any control, and its error or hint below. */
export function Labelled({
  label,
  labelHidden,
  hint,
  error,
  style,
  children,
}: Labelling & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {labelHidden ? null : <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** For another person's details, which the keyboard must neither correct nor fill in. */
export const VERBATIM = {
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "off",
} as const;

export interface FieldProps extends Labelling, Omit<TextInputProps, "style"> {
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  labelHidden,
  hint,
  error,
  style,
  icon,
  trailing,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const limit = useTextLimit();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled {...{ label, labelHidden, hint, error, style }}>
      <View
        style={[
          styles.box,
          input.readOnly && styles.fixed,
          !!error && styles.invalid,
          focused && (error ? styles.focusedInvalid : styles.focused),
        ]}
      >
        {icon ? <Icon name={icon} tone="muted" /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={limit}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            input.readOnly && styles.fixedText,
          ]}
        />
        {trailing}
      </View>
    </Labelled>
  );
}
