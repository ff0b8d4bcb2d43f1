import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';

type IllustratedCardProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The first action is the main one. */
  actions: readonly ButtonAction[];
};

/** An empty, missing or finished state, with what to do next. */
export function IllustratedCard({
  illustration,
  title,
  message,
  actions,
}: IllustratedCardProps): ReactNode {
  return (
    <Card variant="accent" style={styles.card}>
      <Illustration name={illustration} />
      <Text role="heading" variant="title" color="onAccent" align="center">
        {title}
      </Text>
      <Text variant="small" color="onAccent" align="center" style={styles.message}>
        {message}
      </Text>
      {actions.map((action, actionIndex) => (
        <Button
          key={action.label}
          variant={actionIndex === 0 ? 'filledOnAccent' : 'outlinedOnAccent'}
          {...action}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, paddingVertical: 20, gap: 11 },
  message: { marginBottom: 8 },
});
