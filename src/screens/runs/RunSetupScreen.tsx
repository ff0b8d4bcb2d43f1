import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { DiscardGuard } from '@/components/DiscardGuard';
import { FormDecimalField, FormTitleField } from '@/components/formFields';
import { FormulaFields } from '@/components/FormulaFields';
import { PortionFields } from '@/components/PortionFields';
import { RecipePicker } from '@/components/RecipePicker';
import { openRun } from '@/hooks/navigation';
import { BLANK_ROW, parseFormulaRows, type FormulaFormValues } from '@/lib/formulaRows';
import { previewRun, type RunSizeFields } from '@/lib/runSetup';
import { useRecipe } from '@/state/queries';
import { useFormatter } from '@/state/settings';
import { useStore } from '@/state/store';
import type { RunSetupParams } from '@/state/useOpenRunSetup';
import { useSingleWrite } from '@/state/useWrite';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';

import { MixTargetsCard } from './MixTargetsCard';
import { RunPreviewCard } from './RunPreviewCard';

type RunFormValues = RunSizeFields & FormulaFormValues & { name: string };

function useInitialValues(params: RunSetupParams): RunFormValues {
  const { runs } = useStore();
  const { formatGramInput } = useFormatter();
  const [{ lastCapacityMilligrams }] = useState(runs.getDeviceState);
  return {
    name: '',
    portionCount: params.portionCount ?? '',
    portionWeight: params.portionWeight ?? '',
    capacity: lastCapacityMilligrams === null ? '' : formatGramInput(lastCapacityMilligrams),
    ingredients: [BLANK_ROW],
    pastedText: '',
  };
}

export function RunSetupScreen(): ReactNode {
  const params = useLocalSearchParams<RunSetupParams>();
  const { locale } = useFormatter();
  const runWrite = useSingleWrite();
  const isSavedRef = useRef(false);
  const [{ isManual, recipeId }, setSource] = useState({
    isManual: params.source === 'manual',
    recipeId: params.recipeId,
  });
  const recipe = useRecipe(recipeId);

  const form = useForm({ defaultValues: useInitialValues(params) });
  const { control, setFocus, setValue } = form;
  const [name, rows, portionCount, portionWeight, capacity] = useWatch({
    control,
    name: ['name', 'ingredients', 'portionCount', 'portionWeight', 'capacity'],
  });
  const ingredients = isManual ? parseFormulaRows(rows, locale) : (recipe?.ingredients ?? null);
  const preview = previewRun({ portionCount, portionWeight, capacity }, ingredients, locale);

  function createRun(): void {
    if (preview.status !== 'ready') return;
    const draft = {
      ...preview.size,
      ingredients: preview.plan.ingredients,
      name: recipe?.name ?? name,
      sourceRecipeId: recipe?.id ?? null,
    };
    const result = runWrite((store) => store.runs.createRun(draft));
    if (!result.ok) return;
    isSavedRef.current = true;
    router.back();
    openRun(result.value);
  }

  // With a field missing, Create stays enabled so that pressing it marks and focuses that field.
  const isCreateDisabled = preview.status === 'blocked' || (!isManual && !recipe);

  return (
    <FormProvider {...form}>
      <ScreenLayout overline="Mix Sheets" title="New run">
        <ScreenBody
          result={<RunPreviewCard preview={preview} isManual={isManual} />}
          footer={
            <Button
              label="Create"
              isDisabled={isCreateDisabled}
              onPress={() => void form.handleSubmit(createRun)()}
            />
          }
        >
          <Card>
            <RecipePicker
              label="Formula"
              recipe={recipe}
              isInitiallyOpen={params.source === 'recipe'}
              manualOption={{
                isSelected: isManual,
                onSelect: () => setSource({ isManual: true, recipeId: undefined }),
              }}
              onSelect={(selectedId) => setSource({ isManual: false, recipeId: selectedId })}
            />
            {isManual && (
              <FormTitleField
                control={control}
                name="name"
                label="Run name"
                onNext={() => setFocus('portionCount')}
              />
            )}
            <PortionFields onNext={() => setFocus('capacity')} />
            <FormDecimalField
              control={control}
              name="capacity"
              kind="g"
              label="Mix capacity"
              hint="The most dough your mixer handles well."
              onNext={isManual ? () => setFocus('ingredients.0.name') : undefined}
            />
          </Card>
          {isManual && (
            <FormulaFields
              variant="run"
              onListAdded={({ title }) => setValue('name', name.trim() || title)}
            />
          )}
          {preview.status === 'ready' && (
            <MixTargetsCard plan={preview.plan} portionCount={preview.size.portionCount} />
          )}
        </ScreenBody>
      </ScreenLayout>
      <DiscardGuard hasChanges={form.formState.isDirty} isSavedRef={isSavedRef} />
    </FormProvider>
  );
}
