import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { MODAL_ANIMATION_MS, ModalLayer } from './ModalLayer';
import { Text } from './Text';

const DRAG_START_DISTANCE_PT = 8;
const CLOSE_DISTANCE_PT = 80;
const CLOSE_VELOCITY_PT_PER_SECOND = 800;

export interface BottomSheetProps {
  title: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
  onClose: () => void;
  /** Removes the side margins, for ListRows that bring their own. */
  hasRows?: boolean;
  hasTextInput?: boolean;
}

/** Open while it is mounted. Its content scrolls when it does not fit, and stays above the keyboard. */
export function BottomSheet(props: BottomSheetProps) {
  return (
    <ModalLayer onClose={props.onClose} hasTextInput={props.hasTextInput}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

function SheetPanel({ title, action, children, onClose, hasRows = false }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const drag = usePanGesture({
    activeOffsetY: DRAG_START_DISTANCE_PT,
    onUpdate: (event) => dragDistance.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (event.translationY > CLOSE_DISTANCE_PT || event.velocityY > CLOSE_VELOCITY_PT_PER_SECOND)
        scheduleOnRN(onClose);
      else dragDistance.set(withTiming(0));
    },
  });

  return (
    <View style={[styles.frame, { paddingTop: insets.top + SCREEN_MARGIN }]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.slider}>
        <Animated.View
          entering={SlideInDown.duration(MODAL_ANIMATION_MS)}
          exiting={SlideOutDown.duration(MODAL_ANIMATION_MS)}
          style={styles.slider}
        >
          <Animated.View role="dialog" aria-label={title} style={[styles.panel, dragStyle]}>
            <GestureDetector gesture={drag}>
              <View style={styles.header}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                  <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </Text>
                  <View style={styles.action}>{action}</View>
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[!hasRows && styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  slider: { flexShrink: 1, width: '100%', maxWidth: 560 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: 8, paddingBottom: 4, gap: 4 },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: RADII.pill, backgroundColor: colors.border },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SCREEN_MARGIN },
  action: { marginLeft: 'auto' },
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN },
}));
