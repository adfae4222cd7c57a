import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getCircleIndex } from '../../music/key';
import { formatSignatureCount, getSignatureNotes } from '../../music/keySignature';
import { formatNote, type Note } from '../../music/note';
import { formatScale, getScaleNotes, getScaleSignature, getTonicKey, spellScale, type Scale } from '../../music/scale';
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

function listSignature(
  signature: number,
  formatNoteName: (note: Note) => string,
  separators: { count: string; note: string },
): string {
  const notes = getSignatureNotes(signature).map(formatNoteName).join(separators.note);
  return signature === 0 ? formatSignatureCount(signature) : formatSignatureCount(signature) + separators.count + notes;
}

interface ScaleCardProps {
  scale: Scale;
  onOpenScales: () => void;
  onSelectScale: (scale: Scale) => void;
}

/** The notes and the key signature of `scale`, as text and on a staff. */
export function ScaleCard({ scale, onOpenScales, onSelectScale }: ScaleCardProps) {
  const notes = getScaleNotes(scale);
  const signature = getScaleSignature(scale);
  const enharmonicScale = findEnharmonicScale(scale);
  return (
    <Card>
      <PanelSection>
        <TermRow
          term={`${formatScale(scale)} scale`}
          value={notes.map(formatNote).join(' ')}
          label={`Scale: ${notes.map(describeNote).join(', ')}`}
          explanation={SCALE_EXPLANATION}
        >
          <Button title="Scales" variant="secondary" shape="pill" trailingIcon={ChevronDown} onPress={onOpenScales} />
        </TermRow>
        <Staff scale={scale} />
      </PanelSection>
      <PanelSection>
        <TermRow
          term="Key signature"
          value={listSignature(signature, formatNote, { count: ' · ', note: ' ' })}
          label={`Key signature: ${listSignature(signature, describeNote, { count: ', ', note: ', ' })}`}
          explanation={SIGNATURE_EXPLANATION}
        >
          {enharmonicScale && (
            <Button
              title={`Spell as ${formatNote(enharmonicScale.tonic)}`}
              label={`Spell as ${formatScale(enharmonicScale, describeNote)}`}
              variant="secondary"
              shape="pill"
              icon={ArrowLeftRight}
              onPress={() => onSelectScale(enharmonicScale)}
            />
          )}
        </TermRow>
      </PanelSection>
    </Card>
  );
}
