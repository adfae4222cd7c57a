import { BottomSheet } from '../../../components/BottomSheet';
import { ChordDetailSheet } from '../../../components/chord-detail/ChordDetailSheet';
import { CHORD_FORMAT_OPTIONS } from '../../../components/chordFormatOptions';
import { CapoControls, type KeyUpdate } from '../../../components/key-sheet/CapoControls';
import { KeySheet } from '../../../components/key-sheet/KeySheet';
import { OptionSheet } from '../../../components/OptionSheet';
import { ShareSheet } from '../../../components/share/ShareSheet';
import { useUpdateSongView } from '../../../hooks/songs';
import type { Song } from '../../../song/song';
import type { SheetContent } from '../body/useSheetContent';
import type { SetPosition } from '../setPosition';
import { AddToSetlistSheet } from './AddToSetlistSheet';
import { DisplaySheet } from './DisplaySheet';
import type { OpenSheet } from './openSheet';
import { SectionSheet } from './SectionSheet';
import { SetSheet } from './SetSheet';
import { SongMenu } from './SongMenu';

interface SongSheetsProps {
  sheet: OpenSheet;
  song: Song;
  set: SetPosition | undefined;
  content: SheetContent;
  onKeyChange: (update: KeyUpdate) => void;
  onJumpToBlock: (index: number) => void;
  onEnterStageMode: () => void;
  onOpenSheet: (sheet: OpenSheet | null) => void;
}

/** Renders the bottom sheet that `sheet` names. */
export function SongSheets(props: SongSheetsProps) {
  const { sheet, song, set, content, onKeyChange, onJumpToBlock, onEnterStageMode, onOpenSheet } = props;
  const updateView = useUpdateSongView(song.id);
  const close = () => onOpenSheet(null);
  switch (sheet.name) {
    case 'chord':
      return <ChordDetailSheet chord={sheet.chord} notation={song.notation} onClose={close} />;
    case 'key':
      return (
        <KeySheet title={set && 'Key in this set'} song={song} setting={song} onChange={onKeyChange} onClose={close} />
      );
    case 'capo':
      return (
        <BottomSheet title={set ? 'Capo in this set' : 'Capo'} onClose={close}>
          <CapoControls song={song} setting={song} onChange={onKeyChange} />
        </BottomSheet>
      );
    case 'format':
      return (
        <OptionSheet
          title="Chord format"
          options={CHORD_FORMAT_OPTIONS}
          value={song.chordFormat}
          onChange={(chordFormat) => updateView({ chordFormat })}
          onClose={close}
        />
      );
    case 'menu':
      return (
        <SongMenu
          song={song}
          isInSet={set !== undefined}
          canJumpToSection={content.canScroll && content.blocks.some(({ line }) => line.type === 'section')}
          onEnterStageMode={onEnterStageMode}
          onOpenSheet={onOpenSheet}
        />
      );
    case 'display':
      return <DisplaySheet song={song} onClose={close} />;
    case 'sections':
      return <SectionSheet blocks={content.blocks} onSelect={onJumpToBlock} onClose={close} />;
    case 'addToSetlist':
      return <AddToSetlistSheet songId={song.id} onClose={close} />;
    case 'shareSong':
      return <ShareSheet title={song.title} entries={[{ ...song, songId: song.id }]} onClose={close} />;
    case 'shareSet':
      return set && <ShareSheet title={set.setlist.name} entries={set.setlist.entries} onClose={close} />;
    case 'set':
      return set && <SetSheet set={set} onClose={close} />;
  }
}
