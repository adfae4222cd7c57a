import { clampFontSize, MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../song/song';
import { LiveText } from '../announcements';
import { Stepper } from '../Stepper';

interface FontSizeStepperProps {
  fontSize: number;
  /** `update` maps the latest size to the new one, so that fast taps lose no step. */
  onChange: (update: (fontSize: number) => number) => void;
}

export function FontSizeStepper({ fontSize, onChange }: FontSizeStepperProps) {
  return (
    <Stepper
      decreaseLabel="Smaller text"
      increaseLabel="Larger text"
      canDecrease={fontSize > MIN_FONT_SIZE}
      canIncrease={fontSize < MAX_FONT_SIZE}
      onStep={(step) => onChange((currentSize) => clampFontSize(currentSize + step))}
    >
      <LiveText variant="label">{`${fontSize} pt`}</LiveText>
    </Stepper>
  );
}
