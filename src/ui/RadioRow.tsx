import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

type RadioRowProps = { title: string; detail?: string; isSelected: boolean; onPress: () => void };

/** One option in a picker sheet. */
export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  const indicator = isSelected ? (
    <Icon glyph={CircleCheck} color="primary" size={24} />
  ) : (
    <Icon glyph={Circle} color="inputBorder" size={24} strokeWidth={1.5} />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={indicator} {...rowProps} />;
}
