import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { KeyUpdate } from '../../components/key-sheet/CapoControls';
import { useUpdateSongView } from '../../hooks/songs';
import type { Chord } from '../../music/chord';
import type { PageDirection } from '../../services/Services';
import type { Song } from '../../song/song';
import { SheetBody } from './body/SheetBody';
import { SheetGestures } from './body/SheetGestures';
import { useSheetContent } from './body/useSheetContent';
import { useSheetScroll } from './body/useSheetScroll';
import { FLOATING_CONTROLS_HEIGHT, FloatingControls } from './controls/FloatingControls';
import { SetBar } from './controls/SetBar';
import { SongHeader } from './controls/SongHeader';
import { StageHeader } from './controls/StageHeader';
import { StageHint } from './controls/StageHint';
import type { SetPosition } from './setPosition';
import type { OpenSheet } from './sheets/openSheet';
import { SongSheets } from './sheets/SongSheets';
import { useAutoscroll } from './useAutoscroll';
import { usePedal } from './usePedal';
import type { StageMode } from './useStageMode';

interface LeadSheetProps {
  /** In a set, its key and capo are the entry's. */
  song: Song;
  set?: SetPosition;
  stageMode: StageMode;
  onKeyChange: (update: KeyUpdate) => void;
}

/** One song with all of its controls, on its own or in a set. */
export function LeadSheet({ song, set, stageMode, onKeyChange }: LeadSheetProps) {
  const updateView = useUpdateSongView(song.id);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const showChord = useCallback((chord: Chord) => setOpenSheet({ name: 'chord', chord }), []);
  const isInFront = isFocused && openSheet === null;

  const bottomInset = set ? 0 : insets.bottom;
  const coveredHeight = bottomInset + (stageMode.isOn ? 0 : FLOATING_CONTROLS_HEIGHT);
  const content = useSheetContent(song, coveredHeight);
  const scroll = useSheetScroll();
  const autoscroll = useAutoscroll({ song, scroll, canScroll: content.canScroll, isInFront });

  function turnPage(direction: PageDirection) {
    if (!scroll.turnPage(direction, coveredHeight)) set?.onStep(direction === 'next' ? 1 : -1);
  }
  usePedal(isInFront, turnPage);

  return (
    <>
      {stageMode.isOn ? (
        <StageHeader song={song} autoscroll={autoscroll} onTurnPage={turnPage} onLeave={stageMode.leave} />
      ) : (
        <SongHeader song={song} onKeyChange={onKeyChange} onOpenSheet={setOpenSheet} />
      )}
      <View onLayout={content.handleLayout} style={styles.body}>
        <SheetGestures
          fontSize={song.fontSize}
          isStageMode={stageMode.isOn}
          set={set}
          isTouched={scroll.isTouched}
          onFontSizeChange={(fontSize) => updateView({ fontSize })}
          onTurnPage={turnPage}
        >
          {(isScrollEnabled) => (
            <SheetBody
              song={song}
              content={content}
              scroll={scroll}
              coveredHeight={coveredHeight}
              isStageMode={stageMode.isOn}
              isScrollEnabled={isScrollEnabled}
              // A touch on a moving sheet only holds it.
              onChordPress={stageMode.isOn || autoscroll.isRunning ? undefined : showChord}
            />
          )}
        </SheetGestures>
        {stageMode.showsHint && <StageHint />}
        {content.blocks.length > 0 && (
          <FloatingControls autoscroll={autoscroll} stageMode={stageMode} bottomInset={bottomInset} />
        )}
      </View>
      {set && <SetBar set={set} isLocked={stageMode.isOn} onShowSongs={() => setOpenSheet({ name: 'set' })} />}
      {openSheet && (
        <SongSheets
          sheet={openSheet}
          song={song}
          set={set}
          content={content}
          onKeyChange={onKeyChange}
          onJumpToBlock={(index) => void scroll.jumpToBlock(index)}
          onEnterStageMode={stageMode.enter}
          onOpenSheet={setOpenSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
