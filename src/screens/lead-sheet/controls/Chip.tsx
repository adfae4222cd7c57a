import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADII } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';

interface ChipProps {
  title: string;
  /** A second row under the title. */
  detail?: string;
  label: string;
  /** Whether the chip's setting changes what the sheet shows. */
  isActive: boolean;
  hasChevron?: boolean;
  onPress: () => void;
}

/** A setting in the toolbar, narrower than a Button. */
export function Chip({ title, detail, label, isActive, hasChevron = false, onPress }: ChipProps) {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'text';
  return (
    <Touchable label={label} onPress={onPress} style={[styles.chip, isActive && styles.activeChip]}>
      <View style={styles.texts}>
        <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="captionStrong" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
      {hasChevron && <Icon icon={ChevronDown} size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 64,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
  activeChip: { backgroundColor: colors.accentSoft },
  texts: { alignItems: 'center' },
  // The fixed width keeps + under the finger while the name of the shapes changes.
  detail: { minWidth: 66, marginHorizontal: -6, fontSize: 11, lineHeight: 14, textAlign: 'center' },
}));
