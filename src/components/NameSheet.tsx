import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { normalizeName } from '@/lib/text';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { FormTitleField } from './formFields';

type NameSheetProps = {
  title: string;
  fieldLabel: string;
  initialName: string;
  onSave: (name: string) => void;
  onClose: () => void;
};

export function NameSheet({
  title,
  fieldLabel,
  initialName,
  onSave,
  onClose,
}: NameSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: initialName } });
  function submitName(): void {
    void handleSubmit(({ name }) => onSave(normalizeName(name)))();
  }
  return (
    <Sheet
      title={title}
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Save" onPress={submitName} />}
      onClose={onClose}
    >
      <FormTitleField
        autoFocus
        isOutsideCard
        control={control}
        name="name"
        label={fieldLabel}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
