import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import type { Block } from '../body/blocks';

interface SectionSheetProps {
  blocks: Block[];
  onSelect: (blockIndex: number) => void;
  onClose: () => void;
}

/** Lists the sections with their first words, which tell one chorus from another. */
export function SectionSheet({ blocks, onSelect, onClose }: SectionSheetProps) {
  return (
    <BottomSheet title="Jump to a section" onClose={onClose} hasRows>
      {blocks.map(({ key, line }, index) => {
        if (line.type !== 'section') return null;
        const firstLine = blocks[index + 1]?.line;
        const isSung = firstLine?.type === 'chordlyric' || firstLine?.type === 'lyric';
        return (
          <ListRow
            key={key}
            title={line.text}
            description={isSung ? firstLine.text.trim() : undefined}
            onPress={() => {
              onClose();
              onSelect(index);
            }}
          />
        );
      })}
    </BottomSheet>
  );
}
