import { useCallback, useEffect, useState } from 'react';
import {
  GestureStateManager,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { Mode } from '../../../music/key';
import { useServices } from '../../../services/ServicesContext';
import { applyDetent, getDragSteps, getNearestTurn, getRingAt, getStepsAt, toWheelPoint } from './wheelGeometry';

/** Under the scroll view's own threshold (8 dp on Android, 10 pt on iOS), so a drag on the rings never scrolls. */
const DRAG_START_DISTANCE_PT = 6;
const FRAME_SNAP_MS = 160;
const RING_TURN_MS = 480;

interface WheelGestureOptions {
  /** The wheel's diameter in points. */
  size: number;
  circleIndex: number;
  /** Indexes are not wrapped to 0..11. */
  onTurn: (circleIndex: number) => void;
  onTapKey: (circleIndex: number, ring: Mode) => void;
}

/**
 * Drives the wheel on the UI thread. `frameSteps` is the key under the frame and `ringSteps` the key at the top; both
 * are unwrapped. A drag moves only the frame. After it, or when `circleIndex` changes, the rings follow.
 */
export function useWheelGesture({ size, circleIndex, onTurn, onTapKey }: WheelGestureOptions) {
  const { haptics } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  const frameSteps = useSharedValue(circleIndex);
  const ringSteps = useSharedValue(circleIndex);
  /** Where the finger has moved the frame, before the detent. A whole number at rest. */
  const dragSteps = useSharedValue(circleIndex);
  const previousPoint = useSharedValue({ x: 0, y: 0 });

  const settleAt = useCallback(
    (steps: number) => {
      'worklet';
      // After a drag of more than half a turn, the rings still take the shorter way.
      ringSteps.set(getNearestTurn(ringSteps.get(), steps));
      dragSteps.set(steps);
      frameSteps.set(withTiming(steps, { duration: FRAME_SNAP_MS }));
      ringSteps.set(withTiming(steps, { duration: RING_TURN_MS, easing: Easing.inOut(Easing.cubic) }));
    },
    [dragSteps, frameSteps, ringSteps],
  );

  useEffect(() => {
    if (isDragging) return;
    scheduleOnUI(() => {
      'worklet';
      const steps = getNearestTurn(circleIndex, dragSteps.get());
      if (steps !== dragSteps.get() && Number.isInteger(dragSteps.get())) settleAt(steps);
    });
  }, [circleIndex, isDragging, dragSteps, settleAt]);

  const reportStep = useCallback(
    (index: number) => {
      haptics.playTick();
      onTurn(index);
    },
    [haptics, onTurn],
  );
  const reportTap = useCallback(
    (index: number, ring: Mode) => {
      haptics.playTick();
      onTapKey(index, ring);
    },
    [haptics, onTapKey],
  );

  /** The hub and the corners of the view belong to the hub's button and to the page's scrolling. */
  const failOutsideRings = ({ allTouches, handlerTag }: GestureTouchEvent) => {
    'worklet';
    const [touch] = allTouches;
    if (touch && getRingAt(toWheelPoint(touch, size)) === null) GestureStateManager.fail(handlerTag);
  };

  const drag = usePanGesture({
    testID: 'wheel-drag',
    minDistance: DRAG_START_DISTANCE_PT,
    maxPointers: 1,
    onTouchesDown: failOutsideRings,
    onBegin: (event) => previousPoint.set(toWheelPoint(event, size)),
    onActivate: () => scheduleOnRN(setIsDragging, true),
    onUpdate: (event) => {
      const point = toWheelPoint(event, size);
      const previousSteps = dragSteps.get();
      const steps = previousSteps + getDragSteps(previousPoint.get(), point);
      previousPoint.set(point);
      dragSteps.set(steps);
      frameSteps.set(applyDetent(steps));
      if (Math.round(steps) !== Math.round(previousSteps)) scheduleOnRN(reportStep, Math.round(steps));
    },
    onDeactivate: () => {
      settleAt(Math.round(dragSteps.get()));
      scheduleOnRN(setIsDragging, false);
    },
  });

  const tap = useTapGesture({
    testID: 'wheel-tap',
    maxDistance: DRAG_START_DISTANCE_PT,
    onTouchesDown: failOutsideRings,
    onActivate: (event) => {
      const point = toWheelPoint(event, size);
      const ring = getRingAt(point);
      if (ring) scheduleOnRN(reportTap, Math.round(ringSteps.get() + getStepsAt(point)), ring);
    },
  });

  return { gesture: useCompetingGestures(drag, tap), frameSteps, ringSteps };
}
