import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { useStyles } from "./Card.styles";

interface CardProps extends ViewProps {
  /** For `ListRow` children: no padding, and a hairline between them. */
  rows?: boolean;
}

export function Card({ rows, style, children, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, !rows && styles.padded, style]}>
      {rows
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={isValidElement(row) ? row.key : index}>
              {index > 0 ? <Divider /> : null}
              {row}
            </Fragment>
          ))
        : children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}
