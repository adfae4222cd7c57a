import Maximize from 'lucide-react-native/icons/maximize';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { LiveText } from '../../../components/announcements';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Stepper } from '../../../components/Stepper';
import { COMPACT_FONT_SCALE } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';
import { MAX_SPEED_LEVEL, MIN_SPEED_LEVEL } from '../body/scrollSpeed';
import type { Autoscroll } from '../useAutoscroll';
import type { StageMode } from '../useStageMode';

const MARGIN = 12;
export const FLOATING_CONTROLS_HEIGHT = MIN_TOUCH_SIZE + MARGIN;

interface FloatingControlsProps {
  autoscroll: Autoscroll;
  stageMode: StageMode;
  bottomInset: number;
}

/** Stage mode and autoscroll, under the thumb. In stage mode only the speed stays, and only while it applies. */
export function FloatingControls({ autoscroll, stageMode, bottomInset }: FloatingControlsProps) {
  const styles = useStyles();
  const { canScroll, isRunning, speedLevel } = autoscroll;
  const buttonProps = { variant: 'secondary', style: styles.raised } as const;
  return (
    <View style={[styles.controls, { bottom: bottomInset + MARGIN }]}>
      {isRunning && (
        <Stepper
          decreaseLabel="Scroll slower"
          increaseLabel="Scroll faster"
          canDecrease={speedLevel > MIN_SPEED_LEVEL}
          canIncrease={speedLevel < MAX_SPEED_LEVEL}
          onStep={autoscroll.changeSpeed}
          style={styles.raised}
        >
          <LiveText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.speed}>
            {`Speed ${speedLevel}`}
          </LiveText>
        </Stepper>
      )}
      {!stageMode.isOn && isRunning && (
        <IconButton icon={Pause} label="Pause scrolling" variant="primary" onPress={autoscroll.stop} />
      )}
      {!stageMode.isOn && !isRunning && (
        <>
          <IconButton label="Stage mode" icon={Maximize} onPress={stageMode.enter} {...buttonProps} />
          {canScroll && <Button title="Scroll" icon={Play} shape="pill" onPress={autoscroll.start} {...buttonProps} />}
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  controls: { position: 'absolute', right: MARGIN, flexDirection: 'row', gap: 8, pointerEvents: 'box-none' },
  raised: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)' },
  speed: { minWidth: 64, textAlign: 'center' },
}));
