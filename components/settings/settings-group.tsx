import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "../card";
import { Hairline } from "../hairline";
import { SectionLabel } from "../section-label";

type SettingsGroupProps = { title?: string; children: ReactNode };

export const SettingsGroup = ({
  title,
  children,
}: SettingsGroupProps): ReactElement => (
  <>
    {title !== undefined && <SectionLabel>{title}</SectionLabel>}
    <Card style={styles.card}>
      {Children.map(children, (row, index) => (
        <Fragment>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Card>
  </>
);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
});
