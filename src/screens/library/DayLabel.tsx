import { formatDay } from '../../components/formatDay';
import { COMPACT_FONT_SCALE, Text } from '../../components/Text';

export function DayLabel({ timestamp }: { timestamp: number }) {
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {formatDay(timestamp)}
    </Text>
  );
}
