import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { BottomTabBar, type TabDefinition } from '@/ui/BottomTabBar';

import { OpenRunRecorder } from './OpenRunRecorder';

const TABS: readonly TabDefinition[] = [
  { routeName: '(recipes)', label: 'Recipes', icon: BookOpen },
  { routeName: '(tools)', label: 'Tools', icon: Scale },
  { routeName: '(history)', label: 'History', icon: RotateCcwClock },
  { routeName: '(settings)', label: 'Settings', icon: Settings },
];

export function TabsLayout(): ReactNode {
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <BottomTabBar {...props} tabs={TABS} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
      <OpenRunRecorder />
    </>
  );
}
