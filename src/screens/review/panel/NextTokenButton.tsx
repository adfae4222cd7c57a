import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { formatCount } from '../../../components/formatCount';
import { Icon } from '../../../components/Icon';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getChordInventory } from '../../../song/editing/chordInventory';
import type { Line } from '../../../song/line';
import { RADII } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';

/** Keeps the next unrecognized token one tap away once the notice above the lines has scrolled out of view. */
export function NextTokenButton({ lines, onPress }: { lines: Line[]; onPress: () => void }) {
  const styles = useStyles();
  const tokenCount = useMemo(() => getChordInventory(lines).unrecognizedTokens.length, [lines]);
  if (tokenCount === 0) return null;
  return (
    <Touchable label={`Next of ${formatCount(tokenCount, 'chord')} to check`} onPress={onPress} style={styles.button}>
      <Icon icon={TriangleAlert} size={16} color="warning" />
      <Text variant="label" color="warning" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {`${tokenCount} to check`}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.warningSoft,
  },
}));
