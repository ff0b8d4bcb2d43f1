import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Beaker from 'lucide-react-native/icons/beaker';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Coins from 'lucide-react-native/icons/coins';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import Percent from 'lucide-react-native/icons/percent';
import { memo, type ReactNode } from 'react';

import { useActiveRunCount } from '@/state/queries';
import { useFormatter } from '@/state/settings';
import { DividedCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';

import { MixSheetsCard } from './MixSheetsCard';

const TOOLS = [
  { path: '/units', icon: ArrowLeftRight, title: 'Unit converter', detail: 'g, kg, oz and lb' },
  {
    path: '/density',
    icon: Beaker,
    title: 'Density converter',
    detail: 'Cups and spoons, at your density',
  },
  {
    path: '/yield',
    icon: LayoutGrid,
    title: 'Yield planner',
    detail: 'How much for this many portions',
  },
  {
    path: '/percentages',
    icon: Percent,
    title: "Baker's % calculator",
    detail: 'Everything against the flour',
  },
  { path: '/pans', icon: CircleDashed, title: 'Pan tools', detail: 'Move a recipe to another pan' },
  { path: '/cost', icon: Coins, title: 'Cost calculator', detail: 'Per batch and per portion' },
  {
    path: '/reference',
    icon: Library,
    title: 'Reference',
    detail: 'Units, pan sizes and a primer',
  },
];

const ToolList = memo(function ToolList(): ReactNode {
  return (
    <DividedCard>
      {TOOLS.map(({ path, ...rowProps }) => (
        <ListRow key={path} onPress={() => router.navigate(path)} {...rowProps} />
      ))}
    </DividedCard>
  );
});

export function ToolsHubScreen(): ReactNode {
  const { formatCountedNoun } = useFormatter();
  const activeRunCount = useActiveRunCount();
  const runsText = activeRunCount === 0 ? 'No run' : formatCountedNoun(activeRunCount, 'run');
  return (
    <ScreenLayout overline={`${runsText} in progress`} title="Tools" backButton="none">
      <ScreenBody>
        <MixSheetsCard />
        <ToolList />
      </ScreenBody>
    </ScreenLayout>
  );
}
