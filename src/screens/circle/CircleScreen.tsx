import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MODE_OPTIONS } from '../../components/modeOptions';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { SCALES } from '../../music/scale';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { getCircleLayout } from './circleLayout';
import { CirclePanel } from './CirclePanel';
import { ProgressionBar } from './progression/ProgressionBar';
import { useProgressionPlayback } from './progression/useProgressionPlayback';
import { ScaleSheet } from './ScaleSheet';
import { useCircleChords } from './useCircleChords';
import { useLinkedKey } from './useLinkedKey';
import { useScaleSelection } from './useScaleSelection';
import { Wheel } from './wheel/Wheel';

/** The progression's bar shows until this much of the wheel has scrolled away. */
const MAX_HIDDEN_WHEEL_RATIO = 0.3;
const SCROLL_EVENT_INTERVAL_MS = 16;

function useCircleLayout() {
  const { width, height } = useWindowDimensions();
  const { top, left, right } = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  return getCircleLayout({ width: width - left - right, height: height - top - tabBarHeight });
}

export function CircleScreen() {
  const { isSideBySide, hasHeaderInPanel, wheelSize, panelWidth } = useCircleLayout();
  const selection = useScaleSelection();
  // The wheel's labels follow a fast drag first; the panel may skip keys.
  const chords = useCircleChords(useDeferredValue(selection.scale));
  const playback = useProgressionPlayback(chords.progressionChords);
  const [isScaleSheetOpen, setIsScaleSheetOpen] = useState(false);
  const openScaleSheet = useCallback(() => setIsScaleSheetOpen(true), []);
  const [isScrolledToWheel, setIsScrolledToWheel] = useState(true);
  const scrollView = useRef<ScrollViewInstance>(null);
  useLinkedKey((key) => {
    selection.selectKey(key);
    scrollView.current?.scrollTo({ y: 0, animated: false });
  });

  const header = (
    <TabHeader title="Circle">
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={SCALES[selection.scale.type].mode}
        onChange={selection.selectMode}
        style={styles.modeControl}
      />
    </TabHeader>
  );
  const wheel = <Wheel size={wheelSize} selection={selection} onPressHub={openScaleSheet} />;
  return (
    <Screen isWide>
      {!hasHeaderInPanel && header}
      <View style={styles.columns}>
        {isSideBySide && <View style={styles.wheelColumn}>{wheel}</View>}
        <View style={isSideBySide ? { width: panelWidth + 2 * SCREEN_MARGIN } : styles.singleColumn}>
          {hasHeaderInPanel && header}
          <ScrollView
            ref={scrollView}
            onScroll={({ nativeEvent }) =>
              setIsScrolledToWheel(nativeEvent.contentOffset.y < wheelSize * MAX_HIDDEN_WHEEL_RATIO)
            }
            scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            contentContainerStyle={styles.scrollContent}
          >
            {!isSideBySide && wheel}
            <CirclePanel
              chords={chords}
              playback={playback}
              width={panelWidth}
              onSelectKey={selection.selectKey}
              onOpenScales={openScaleSheet}
            />
          </ScrollView>
          {!isSideBySide && isScrolledToWheel && chords.progressionChords.length > 0 && (
            <ProgressionBar
              chords={chords.progressionChords}
              playback={playback}
              onEdit={() => scrollView.current?.scrollToEnd()}
            />
          )}
        </View>
      </View>
      {isScaleSheetOpen && <ScaleSheet selection={selection} onClose={() => setIsScaleSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modeControl: { minWidth: 152 },
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  wheelColumn: { justifyContent: 'center', paddingLeft: SCREEN_MARGIN },
  singleColumn: { flex: 1 },
  scrollContent: { gap: 12, paddingBottom: SCREEN_MARGIN },
});
