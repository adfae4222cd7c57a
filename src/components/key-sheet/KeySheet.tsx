import { useSettings } from '../../hooks/settings';
import { useServices } from '../../services/ServicesContext';
import { getOriginalKeySetting, getSoundingKey, transposeToKey } from '../../song/keySetting';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { KeyGrid } from '../KeyGrid';
import { CapoControls, type KeyControlsProps, type KeyUpdate } from './CapoControls';
import { isOriginalSetting } from './isOriginalSetting';

interface KeySheetProps extends KeyControlsProps {
  title?: string;
  onClose: () => void;
}

/** Picks the sounding key and the capo. It stays open, since a new key often calls for a new capo. */
export function KeySheet({ title = 'Key', song, setting, onChange, onClose }: KeySheetProps) {
  const { accidentals } = useSettings();
  const { haptics } = useServices();
  const { originalKey } = song;
  const originalSetting = getOriginalKeySetting(song);

  function changeKey(update: KeyUpdate) {
    haptics.playTick();
    onChange(update);
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      action={
        <Button
          title="Reset to original"
          variant="plain"
          shape="pill"
          disabled={isOriginalSetting(song, setting)}
          onPress={() => changeKey(() => originalSetting)}
        />
      }
    >
      <KeyGrid
        selectedKey={getSoundingKey({ ...setting, originalKey }, accidentals)}
        marked={{ key: getSoundingKey({ ...originalSetting, originalKey }, accidentals), caption: 'original' }}
        accidentals={accidentals}
        notation={song.notation}
        onSelect={(key) => changeKey((current) => transposeToKey({ ...current, originalKey }, key))}
      />
      <CapoControls song={song} setting={setting} onChange={changeKey} />
    </BottomSheet>
  );
}
