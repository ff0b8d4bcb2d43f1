import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Info from 'lucide-react-native/icons/info';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';

import type { Settings } from '@/lib/settings';
import { useServices } from '@/state/services';
import { useUserSettings } from '@/state/settings';
import { useWrite } from '@/state/useWrite';
import { Card, DividedCard } from '@/ui/Card';
import { ChoiceChips, type Choice } from '@/ui/ChoiceChips';
import { Field } from '@/ui/Field';
import { ListRow } from '@/ui/ListRow';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';

import { DataSection } from './DataSection';

const UNIT_CHOICES: Choice<Settings['displayUnit']>[] = [
  { value: 'g', label: 'Grams' },
  { value: 'oz', label: 'Ounces' },
];
const APPEARANCE_CHOICES: Choice<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactNode {
  const { appVersion } = useServices();
  const settings = useUserSettings();
  const runWrite = useWrite();

  function updateSettings(changes: Partial<Settings>): void {
    runWrite((store) => store.settings.updateSettings(changes));
  }

  return (
    <ScreenLayout overline="On this phone" title="Settings" backButton="none">
      <ScreenBody>
        <Card>
          <Field label="Display unit" hint="Weights are always entered in grams.">
            <ChoiceChips
              label="Display unit"
              choices={UNIT_CHOICES}
              value={settings.displayUnit}
              onChange={(displayUnit) => updateSettings({ displayUnit })}
            />
          </Field>
          <Field label="Appearance">
            <ChoiceChips
              label="Appearance"
              choices={APPEARANCE_CHOICES}
              value={settings.appearance}
              onChange={(appearance) => updateSettings({ appearance })}
            />
          </Field>
        </Card>
        <Section title="At the bench">
          <DividedCard>
            <SwitchRow
              icon={ALargeSmall}
              title="Large controls"
              detail="Bigger text and buttons"
              isOn={settings.hasLargeControls}
              onChange={(hasLargeControls) => updateSettings({ hasLargeControls })}
            />
            <SwitchRow
              icon={Vibrate}
              title="Haptics"
              detail="A light tap for each tick"
              isOn={settings.hasHaptics}
              onChange={(hasHaptics) => updateSettings({ hasHaptics })}
            />
          </DividedCard>
        </Section>
        <DataSection />
        <DividedCard>
          <ListRow
            icon={Info}
            title="About"
            detail={`Evenbatch ${appVersion}`}
            onPress={() => router.navigate('/about')}
          />
        </DividedCard>
      </ScreenBody>
    </ScreenLayout>
  );
}
