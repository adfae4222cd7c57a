import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { Text } from './Text';

interface CardProps {
  /** A caption above the card. */
  title?: string;
  /** An explanation below the card. */
  footer?: string;
  /** Each child is a row; a divider separates them. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, footer, children, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      {title !== undefined && (
        <Text role="heading" variant="captionStrong" color="textMuted" style={styles.caption}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

/** One row of a virtualized list that looks like a single Card. */
export function CardSlice({ isFirst, isLast, children }: { isFirst: boolean; isLast: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: { gap: 8 },
  caption: { paddingHorizontal: 16 },
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
  slice: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstSlice: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastSlice: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
