import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { INSTRUMENT_OPTIONS } from '../../components/chord-detail/instrumentOptions';
import { CHORD_FORMAT_OPTIONS, CHORD_FORMAT_TITLES } from '../../components/chordFormatOptions';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useSettings, useUpdateSettings } from '../../hooks/settings';
import { ChoiceRow } from './ChoiceRow';
import { FontSizeRow } from './FontSizeRow';

const ACCIDENTAL_OPTIONS = [
  { value: 'auto', title: 'Auto' },
  { value: 'sharp', title: 'Sharps' },
  { value: 'flat', title: 'Flats' },
] as const;
const ACCIDENTAL_DESCRIPTIONS = {
  auto: 'Each key uses its own: Bb in F, F# in G.',
  sharp: 'Always sharps: A#, never Bb.',
  flat: 'Always flats: Gb, never F#.',
};
const THEME_OPTIONS = [
  { value: 'system', title: 'System' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
] as const;

export function SettingsScreen() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isFormatSheetOpen, setIsFormatSheetOpen] = useState(false);
  const chevron = <Icon icon={ChevronRight} size={18} color="textMuted" />;

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <Card title="New songs">
          <ListRow
            title="Default chord format"
            value={CHORD_FORMAT_TITLES[settings.defaultChordFormat]}
            trailing={chevron}
            onPress={() => setIsFormatSheetOpen(true)}
          />
          <FontSizeRow />
        </Card>
        <Card title="Everywhere">
          <ChoiceRow
            title="Accidentals"
            description={ACCIDENTAL_DESCRIPTIONS[settings.accidentals]}
            options={ACCIDENTAL_OPTIONS}
            value={settings.accidentals}
            onChange={(accidentals) => updateSettings({ accidentals })}
          />
          <ChoiceRow
            title="Instrument"
            description="For the fingering of a chord you tap."
            options={INSTRUMENT_OPTIONS}
            value={settings.instrument}
            onChange={(instrument) => updateSettings({ instrument })}
          />
          <ChoiceRow
            title="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </Card>
        <Card footer="Your songs stay on this device. The app has no account and never goes online.">
          <ListRow
            icon={HardDriveDownload}
            title="Backup and restore"
            trailing={chevron}
            onPress={() => router.navigate('/backup')}
          />
          <ListRow icon={Info} title="About" trailing={chevron} onPress={() => router.navigate('/about')} />
        </Card>
      </ScreenScrollView>
      {isFormatSheetOpen && (
        <OptionSheet
          title="Default chord format"
          options={CHORD_FORMAT_OPTIONS}
          value={settings.defaultChordFormat}
          onChange={(defaultChordFormat) => updateSettings({ defaultChordFormat })}
          onClose={() => setIsFormatSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
