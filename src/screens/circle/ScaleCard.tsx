import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getCircleIndex } from '../../music/key';
import { formatSignatureCount, getSignatureNotes, type KeySignature } from '../../music/keySignature';
import { formatNote } from '../../music/note';
import { formatScale, getScaleSignature, getTonicKey, spellScale, type Scale } from '../../music/scale';
import { describeNote } from '../../music/speech';
import { PanelSection } from './PanelSection';
import { Staff } from './staff/Staff';
import { TermRow } from './TermRow';

const SCALE_EXPLANATION = 'A scale is the seven notes that the melodies and chords of a key are made from.';
const SIGNATURE_EXPLANATION = 'The key signature lists the notes that are played sharp or flat all through a song.';

/** The same pitches under their other name, if both names have a writable signature. */
function findEnharmonicScale(scale: Scale): Scale | undefined {
  const circleIndex = getCircleIndex(getTonicKey(scale));
  const spellings = [spellScale(circleIndex, scale.type, 'sharp'), spellScale(circleIndex, scale.type, 'flat')];
  return spellings.find(({ tonic }) => tonic.letter !== scale.tonic.letter);
}

function formatSignature(signature: KeySignature): string {
  const notes = getSignatureNotes(signature).map(formatNote).join(' ');
  return [formatSignatureCount(signature), notes].filter(Boolean).join(' · ');
}

function describeSignature(signature: KeySignature): string {
  return [formatSignatureCount(signature), ...getSignatureNotes(signature).map(describeNote)].join(', ');
}

interface ScaleCardProps {
  scale: Scale;
  onOpenScales: () => void;
  onSelectScale: (scale: Scale) => void;
}

/** The notes and the key signature of `scale`, both drawn on a staff. */
export function ScaleCard({ scale, onOpenScales, onSelectScale }: ScaleCardProps) {
  const signature = getScaleSignature(scale);
  const enharmonicScale = findEnharmonicScale(scale);
  return (
    <Card>
      <PanelSection>
        <TermRow
          term="Scale"
          value={formatScale(scale)}
          label={`Scale: ${formatScale(scale, describeNote)}`}
          explanation={SCALE_EXPLANATION}
        >
          {enharmonicScale && (
            <Button
              title={formatNote(enharmonicScale.tonic)}
              label={`Spell as ${formatScale(enharmonicScale, describeNote)}`}
              variant="secondary"
              shape="pill"
              icon={ArrowLeftRight}
              onPress={() => onSelectScale(enharmonicScale)}
            />
          )}
          <Button title="Scales" variant="secondary" shape="pill" trailingIcon={ChevronDown} onPress={onOpenScales} />
        </TermRow>
        <Staff scale={scale} />
      </PanelSection>
      <PanelSection>
        <TermRow
          term="Key signature"
          value={formatSignature(signature)}
          label={`Key signature: ${describeSignature(signature)}`}
          explanation={SIGNATURE_EXPLANATION}
        />
      </PanelSection>
    </Card>
  );
}
