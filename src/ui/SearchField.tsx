import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Icon } from './Icon';
import { PlainIconButton } from './IconButton';
import { TextField } from './TextField';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

/** Stands above a VirtualList, with the same side margins. */
export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.container}>
      <TextField
        isInline
        isOutsideCard
        role="searchbox"
        label={label}
        placeholder={label}
        textVariant="body"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        prefix={
          <View style={styles.icon}>
            <Icon glyph={Search} color="textSecondary" size={20} />
          </View>
        }
        suffix={
          value !== '' && (
            <PlainIconButton label="Clear search" icon={X} onPress={() => onChangeText('')} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.cardGap },
  icon: { paddingLeft: 12 },
  input: { paddingLeft: 8 },
});
