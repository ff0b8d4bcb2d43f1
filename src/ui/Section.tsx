import type { ReactNode } from 'react';

import { Column, JustifiedRow } from './Flex';
import { Text } from './Text';

type SectionProps = { title: string; trailingText?: string; children: ReactNode };

export function Section({ title, trailingText, children }: SectionProps): ReactNode {
  return (
    <Column gap={6}>
      <JustifiedRow>
        <Text role="heading" variant="label">
          {title}
        </Text>
        {trailingText !== undefined && <Text variant="label">{trailingText}</Text>}
      </JustifiedRow>
      {children}
    </Column>
  );
}
