import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import type { Mode } from '../../music/key';
import { SCALES } from '../../music/scale';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { getCircleLayout } from './circleLayout';
import { CirclePanel } from './CirclePanel';
import { ScaleSheet } from './ScaleSheet';
import { useLinkedKey } from './useLinkedKey';
import { useScaleSelection } from './useScaleSelection';
import { Wheel } from './wheel/Wheel';

const MODE_OPTIONS: Option<Mode>[] = [
  { value: 'major', title: 'Major' },
  { value: 'minor', title: 'Minor' },
];

function useCircleLayout() {
  const { width, height } = useSafeAreaFrame();
  const { top, left, right } = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  return getCircleLayout({ width: width - left - right, height: height - top - tabBarHeight });
}

export function CircleScreen() {
  const { isSideBySide, wheelSize, panelWidth } = useCircleLayout();
  const selection = useScaleSelection();
  // The wheel's labels follow a fast drag first; the panel may skip keys.
  const panelScale = useDeferredValue(selection.scale);
  const [isScaleSheetOpen, setIsScaleSheetOpen] = useState(false);
  const openScaleSheet = useCallback(() => setIsScaleSheetOpen(true), []);
  const scrollView = useRef<ScrollViewInstance>(null);
  useLinkedKey((key) => {
    selection.selectKey(key);
    scrollView.current?.scrollTo({ y: 0, animated: false });
  });

  const wheel = <Wheel size={wheelSize} selection={selection} onPressHub={openScaleSheet} />;
  return (
    <Screen isWide>
      <View style={styles.columns}>
        {isSideBySide && <View style={styles.wheelColumn}>{wheel}</View>}
        <View style={{ width: panelWidth + 2 * SCREEN_MARGIN }}>
          <TabHeader title="Circle">
            <SegmentedControl
              label="Mode"
              options={MODE_OPTIONS}
              value={SCALES[selection.scale.type].mode}
              onChange={selection.selectMode}
            />
          </TabHeader>
          <ScrollView ref={scrollView} contentContainerStyle={styles.scrollContent}>
            {!isSideBySide && wheel}
            <CirclePanel
              scale={panelScale}
              width={panelWidth}
              onSelectKey={selection.selectKey}
              onOpenScales={openScaleSheet}
            />
          </ScrollView>
        </View>
      </View>
      {isScaleSheetOpen && <ScaleSheet selection={selection} onClose={() => setIsScaleSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  wheelColumn: { justifyContent: 'center', paddingLeft: SCREEN_MARGIN },
  scrollContent: { gap: 12, paddingBottom: SCREEN_MARGIN },
});
