import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FlexItem, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';

export type FormulaRowActionsProps = {
  rowIndex: number;
  isLastRow: boolean;
  onSwapRows: (firstIndex: number, secondIndex: number) => void;
  onRemoveRow: (rowIndex: number) => void;
};

export function FormulaRowActions({
  rowIndex,
  isLastRow,
  onSwapRows,
  onRemoveRow,
}: FormulaRowActionsProps): ReactNode {
  const rowLabel = `ingredient ${rowIndex + 1}`;
  return (
    <Row gap={8} style={styles.row}>
      <IconButton
        hasShadow={false}
        label={`Move ${rowLabel} up`}
        icon={ArrowUp}
        isDisabled={rowIndex === 0}
        onPress={() => onSwapRows(rowIndex, rowIndex - 1)}
      />
      <IconButton
        hasShadow={false}
        label={`Move ${rowLabel} down`}
        icon={ArrowDown}
        isDisabled={isLastRow}
        onPress={() => onSwapRows(rowIndex, rowIndex + 1)}
      />
      <FlexItem />
      <IconButton
        hasShadow={false}
        label={`Remove ${rowLabel}`}
        icon={Trash}
        color="error"
        onPress={() => onRemoveRow(rowIndex)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 8, paddingBottom: 12 } });
