import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import type { PortionFormValues } from '@/lib/portions';
import { FlexItem, WrappingRow } from '@/ui/Flex';

import { FormDecimalField } from './formFields';

/** The portion count and weight of the surrounding FormProvider. */
export function PortionFields({ onNext }: { onNext?: () => void }): ReactNode {
  const { control, setFocus } = useFormContext<PortionFormValues>();
  return (
    <WrappingRow>
      <FlexItem basis={78}>
        <FormDecimalField
          control={control}
          name="portionCount"
          kind="count"
          label="Portions"
          onNext={() => setFocus('portionWeight')}
        />
      </FlexItem>
      <FlexItem basis={172} grow={1.5}>
        <FormDecimalField
          control={control}
          name="portionWeight"
          kind="g"
          label="Unbaked weight each"
          onNext={onNext}
        />
      </FlexItem>
    </WrappingRow>
  );
}
