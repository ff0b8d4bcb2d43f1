import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Row gap={6} role="alert">
      <Icon glyph={CircleAlert} color="error" size={16} />
      <Text variant="captionBold" color="error">
        {message}
      </Text>
    </Row>
  );
}
