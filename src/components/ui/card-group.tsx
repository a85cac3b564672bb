import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { radii, shadows, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

import { Card } from './card';

export function RowDivider() {
  return <Divider bold />;
}

/** Places a divider between its direct children. */
export function DividedRows({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** A card of divided rows. In a virtualized list use `CardRow` instead. */
export function CardGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

interface CardRowProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/**
 * One list item's slice of a card. The background extends past the joining edges and is clipped
 * there, so the shadow is continuous along the sides and never falls on a neighbouring row.
 */
export function CardRow({ children, isFirst, isLast }: CardRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <View
        style={[
          styles.background,
          isFirst && styles.firstBackground,
          isLast && styles.lastBackground,
        ]}
      />
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { paddingVertical: 2 },
  row: { overflow: 'hidden', marginHorizontal: -spacing.lg, paddingHorizontal: 2 * spacing.lg },
  firstRow: { paddingTop: spacing.xs + 2 },
  lastRow: { paddingBottom: spacing.md + 2 },
  background: {
    position: 'absolute',
    top: -2 * radii.card,
    bottom: -2 * radii.card,
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  firstBackground: { top: spacing.xs },
  lastBackground: { bottom: spacing.md },
}));
