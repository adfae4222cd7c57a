import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeableRowProps {
  label: string;
  /** The button that a swipe to the left reveals. Screen readers get it as an action of the row. */
  actionTitle: string;
  onAction: () => void;
  onPress: () => void;
  testID?: string;
  children: ReactNode;
}

/** A tappable list row with one destructive action behind it. */
export function SwipeableRow({ label, actionTitle, onAction, onPress, testID, children }: SwipeableRowProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isActionRevealed, setIsActionRevealed] = useState(false);

  function runAction() {
    swipeable.current?.close();
    onAction();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      testID={testID}
      overshootRight={false}
      childrenContainerStyle={styles.front}
      onSwipeableOpenStartDrag={() => setIsActionRevealed(true)}
      onSwipeableClose={() => setIsActionRevealed(false)}
      renderRightActions={() => (
        <View style={styles.actionSlot}>
          {isActionRevealed && (
            <Touchable label={actionTitle} onPress={runAction} style={styles.action}>
              <Icon icon={Trash} size={20} color="onDanger" />
              <Text variant="captionStrong" color="onDanger" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {actionTitle}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    >
      <Touchable
        label={label}
        accessibilityActions={[{ name: 'delete', label: actionTitle }]}
        onAccessibilityAction={runAction}
        // The release of a swipe must not open the row.
        onPress={isActionRevealed ? () => swipeable.current?.close() : onPress}
      >
        {children}
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  front: { backgroundColor: colors.surface },
  actionSlot: { width: 88 },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, backgroundColor: colors.danger },
}));
