import { memo } from 'react';
import { View } from 'react-native';
import type { SheetLineProps } from '../../../components/sheet/ChordLyricLine';
import { SheetLine } from '../../../components/sheet/SheetLine';
import { Tablature } from '../../../components/sheet/Tablature';
import { getBlockPadding } from './blockGeometry';
import type { Block } from './blocks';

/** What all blocks of a sheet share. */
export type BlockOptions = Omit<SheetLineProps, 'line'>;

export const SheetBlock = memo(function SheetBlock({ block, options }: { block: Block; options: BlockOptions }) {
  const { fontSize, width } = options;
  return (
    <View style={[{ width, alignSelf: 'center' }, getBlockPadding(block, fontSize)]}>
      {block.line.type === 'tab' ? (
        <Tablature rows={block.tabRows} fontSize={fontSize} width={width} />
      ) : (
        <SheetLine line={block.line} {...options} />
      )}
    </View>
  );
});
