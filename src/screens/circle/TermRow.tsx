import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';

interface TermRowProps {
  term: string;
  value: string;
  /** What a screen reader says for `term` and `value`. */
  label: string;
  /** One plain sentence, shown after a tap on the term. */
  explanation: string;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** A fact of music theory that explains itself on request. */
export function TermRow({ term, value, label, explanation, children }: TermRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isExplained, setIsExplained] = useState(false);

  function toggleExplanation() {
    if (!isExplained) AccessibilityInfo.announceForAccessibility(explanation);
    setIsExplained(!isExplained);
  }

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Touchable
          label={label}
          accessibilityHint="Explains this term"
          aria-expanded={isExplained}
          onPress={toggleExplanation}
          style={[styles.fact, isLargeText && styles.fullWidthFact]}
        >
          <View style={styles.term}>
            <Text variant="caption" color="textMuted" style={styles.termText}>
              {term}
            </Text>
            <Icon icon={CircleQuestionMark} size={14} color={isExplained ? 'accent' : 'textMuted'} />
          </View>
          <Text variant="subheading">{value}</Text>
        </Touchable>
        <View style={styles.controls}>{children}</View>
      </View>
      {isExplained && (
        <View style={styles.explanation}>
          <Text variant="caption">{explanation}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  // The value wraps beside the controls; they move below it only if less than the basis is left.
  fact: { flexGrow: 1, flexBasis: 84, justifyContent: 'center', paddingLeft: 4 },
  fullWidthFact: { flexBasis: '100%' },
  controls: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: 4 },
  term: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  termText: { flexShrink: 1 },
  explanation: { padding: 12, borderRadius: RADII.control, backgroundColor: colors.accentSoft },
}));
