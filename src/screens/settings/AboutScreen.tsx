import type { ReactNode } from 'react';

import { useServices } from '@/state/services';
import { Card } from '@/ui/Card';
import { IllustratedCard } from '@/ui/IllustratedCard';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { Text } from '@/ui/Text';

const SECTIONS = [
  {
    title: 'Before you bake',
    paragraphs: [
      'Evenbatch deals with unbaked weights only, not with baked weights or cooking instructions.',
      'You are responsible for using a tested formula, a capacity that suits your equipment, and a scale fine enough for the smallest ingredient.',
      'It makes no density, food-safety or cooking-time decisions for you.',
    ],
  },
  {
    title: 'Privacy',
    paragraphs: [
      'Evenbatch collects nothing and sends nothing. Your data leaves the app only when you share or export it.',
      "Your phone's own backup may include the app's data.",
    ],
  },
  {
    title: 'Credits',
    paragraphs: [
      'Set in Bricolage Grotesque, Nunito Sans and Space Grotesk, under the SIL Open Font License. Icons by Lucide, under the ISC License.',
    ],
  },
];

export function AboutScreen(): ReactNode {
  const { appVersion } = useServices();
  return (
    <ScreenLayout overline="Settings" title="About">
      <ScreenBody>
        <IllustratedCard
          illustration="scale"
          title="Evenbatch"
          message={`Version ${appVersion}`}
          actions={[]}
        />
        {SECTIONS.map(({ title, paragraphs }) => (
          <Card key={title}>
            <Text role="heading" variant="subheading">
              {title}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="small" color="textSecondary">
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
      </ScreenBody>
    </ScreenLayout>
  );
}
