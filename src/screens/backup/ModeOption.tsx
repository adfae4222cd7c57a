import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { formatCount } from '../../components/formatCount';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import type { ModeDescription } from './describeModes';

interface ModeOptionProps {
  description: ModeDescription;
  isSelected: boolean;
  onSelect: () => void;
}

export function ModeOption({ description, isSelected, onSelect }: ModeOptionProps) {
  const styles = useStyles();
  const { title, summary, figures, setlistNote, warning } = description;
  const spokenFigures = figures.map(({ count, label }) => `${formatCount(count, 'song')} ${label}`).join(', ');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[`${title}: ${spokenFigures}`, setlistNote, warning].filter(Boolean).join('. ')}
      accessibilityHint={summary}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onSelect}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="textMuted">
            {summary}
          </Text>
        </View>
        <Icon icon={isSelected ? CircleCheck : Circle} size={24} color={isSelected ? 'accent' : 'textMuted'} />
      </View>
      <View style={styles.figures}>
        {figures.map(({ count, label, isLoss }) => (
          <View key={label} style={[styles.figure, isLoss && styles.lossFigure]}>
            <Text variant="heading" color={isLoss ? 'danger' : 'text'}>
              {count.toLocaleString()}
            </Text>
            <Text variant="caption" color={isLoss ? 'danger' : 'textMuted'}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {setlistNote !== null && (
        <Text variant="caption" color="textMuted">
          {setlistNote}
        </Text>
      )}
      {warning !== null && (
        <Text variant="captionStrong" color="danger">
          {warning}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  // The options sit side by side where two of this width fit.
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    gap: 8,
    padding: 14,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent },
  header: { flexDirection: 'row', gap: 12, marginBottom: 4 },
  titles: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    padding: 8,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  lossFigure: { backgroundColor: colors.dangerSoft },
}));
