import type { ReactNode } from 'react';

import { createStylesHook } from '@/hooks/useTheme';
import { RADII } from '@/theme';

import { FieldError } from './FieldError';
import { Column } from './Flex';
import { Text } from './Text';

export type FieldProps = {
  /** The visible label, which is also the accessible name of the control. */
  label: string;
  /** Shows only the control. The row that holds it shows the label's meaning and the error. */
  isInline?: boolean;
  hint?: string;
  error?: string;
};

/** The label above a control, and the error or hint below it. */
export function Field({
  label,
  isInline = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  if (isInline) return children;
  return (
    <Column gap={6}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The box of a text or select field. A thicker border takes its extra width from the padding. */
export const useFieldBoxStyles = createStylesHook(({ colors, sizes }) => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
  outsideCard: { backgroundColor: colors.surface },
  focused: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.error },
}));
