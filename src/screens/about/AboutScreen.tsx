import Constants from 'expo-constants';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { KeyRing } from '../../components/KeyRing';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { formatCount } from '../../components/formatCount';
import licenses from './licenses.json';
import { LicenseSheet } from './LicenseSheet';

const PRIVACY_STATEMENT = [
  'This app collects no data about you and shares none. It has no account, no ads and no tracking, and it never goes online.',
  'Your songs, setlists and settings stay on this device. They leave it only when you share, print or back them up, or as part of your phone’s own system backup.',
];

export function AboutScreen() {
  const [openLicense, setOpenLicense] = useState<{ name: string; text: string } | null>(null);
  const getLibraries = (licenseName: string) => licenses.libraries.filter(({ license }) => license === licenseName);
  return (
    <Screen>
      <StackHeader title="About" />
      <ScreenScrollView>
        <View style={styles.identity}>
          <KeyRing icon={Music} />
          <Text variant="heading" style={styles.name}>
            Chord Sheet Transposer
          </Text>
          <Text variant="caption" color="textMuted">{`Version ${Constants.expoConfig?.version}`}</Text>
        </View>
        <Card title="Privacy">
          <View style={styles.paragraphs}>
            {PRIVACY_STATEMENT.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </View>
        </Card>
        <Card title="Licenses" footer="The open-source software, fonts and chord data in this app.">
          {Object.entries(licenses.licenseTexts).map(([name, text]) => (
            <ListRow
              key={name}
              title={name}
              value={formatCount(getLibraries(name).length, 'work')}
              trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />}
              onPress={() => setOpenLicense({ name, text })}
            />
          ))}
        </Card>
      </ScreenScrollView>
      {openLicense && (
        <LicenseSheet
          {...openLicense}
          libraries={getLibraries(openLicense.name)}
          onClose={() => setOpenLicense(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { marginTop: 16, marginBottom: 4, textAlign: 'center' },
  paragraphs: { gap: 12, padding: 16 },
});
