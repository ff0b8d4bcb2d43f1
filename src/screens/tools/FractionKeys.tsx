import type { ReactNode } from 'react';

import { ActionChip } from '@/ui/ChoiceChips';
import { WrappingRow } from '@/ui/Flex';

const FRACTIONS = ['1/4', '1/3', '1/2', '2/3', '3/4'];
/** A fraction or the decimals at the end of the text. */
const FRACTIONAL_PART_PATTERN = /(\d+\/\d*|[¼-¾⅐-⅞]|[.,]\d*)\s*$/;

/** A phone's number pad has no slash, so these keys set the fractional part of a field's text. */
export function FractionKeys({
  text,
  onChangeText,
}: {
  text: string;
  onChangeText: (text: string) => void;
}): ReactNode {
  const wholePart = text.replace(FRACTIONAL_PART_PATTERN, '').trim();
  return (
    <WrappingRow gap={5}>
      {FRACTIONS.map((fraction) => (
        <ActionChip
          key={fraction}
          isKey
          label={fraction}
          onPress={() => onChangeText(`${wholePart} ${fraction}`.trim())}
        />
      ))}
    </WrappingRow>
  );
}
