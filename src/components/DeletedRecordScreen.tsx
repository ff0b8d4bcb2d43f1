import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IllustratedCard } from '@/ui/IllustratedCard';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';

/** Replaces a screen whose record was deleted while it was open in another tab. */
export function DeletedRecordScreen({ recordType }: { recordType: 'Recipe' | 'Run' }): ReactNode {
  return (
    <ScreenLayout overline={recordType} title="No longer here">
      <ScreenBody>
        <IllustratedCard
          illustration="emptyBowl"
          title={`${recordType} deleted`}
          message="It is no longer on this phone. If it is in a backup, you can restore it in Settings."
          actions={[{ label: 'Go back', onPress: router.back }]}
        />
      </ScreenBody>
    </ScreenLayout>
  );
}
