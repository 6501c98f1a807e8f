import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card.tsx';
import { Divider } from './divider.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme/tokens.ts';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="eyebrow" color="textSecondary" style={styles.caption}>
          {title}
        </Text>
      )}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="small" color="textSecondary" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  divider: { marginLeft: SPACING.lg },
});
