import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../../theme/useTheme';
import { COLUMN_GAP } from './arrangeSheet';
import type { Block } from './blocks';
import { SheetBlock, type BlockOptions } from './SheetBlock';

interface SheetColumnsProps {
  blocks: Block[];
  columnBreak: number;
  options: BlockOptions;
  footer: ReactNode;
}

/** The whole song in two columns. It scrolls only if a label or the copyright is taller than estimated. */
export function SheetColumns({ blocks, columnBreak, options, footer }: SheetColumnsProps) {
  const styles = useStyles();
  const renderBlock = (block: Block) => <SheetBlock key={block.key} block={block} options={options} />;
  return (
    <ScrollView testID="sheet-columns" alwaysBounceVertical={false} contentContainerStyle={styles.columns}>
      <View>{blocks.slice(0, columnBreak).map(renderBlock)}</View>
      <View style={styles.divider} />
      <View>
        {blocks.slice(columnBreak).map(renderBlock)}
        {footer}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  columns: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center' },
  divider: { width: 1, marginVertical: 16, marginHorizontal: (COLUMN_GAP - 1) / 2, backgroundColor: colors.border },
}));
