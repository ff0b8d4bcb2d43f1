import { useLocalSearchParams, useNavigation } from 'expo-router';
import { getFocusedRouteNameFromRoute, StackActions } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { DeletedRecordScreen } from '@/components/DeletedRecordScreen';
import { DiscardGuard } from '@/components/DiscardGuard';
import { BLANK_ROW, createFormulaRow, parseFormulaRows } from '@/lib/formulaRows';
import type { Recipe } from '@/lib/recipe';
import { useFormatter } from '@/state/settings';
import { useStore } from '@/state/store';
import { useSingleWrite } from '@/state/useWrite';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';

import { DeleteRecipeSheet } from './DeleteRecipeSheet';
import { EditorFooter } from './EditorFooter';
import { RecipeFields, type RecipeFormValues } from './RecipeFields';

/** `recipe` is null for a new recipe. */
function RecipeEditor({ recipe }: { recipe: Recipe | null }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const runWrite = useSingleWrite();
  const isSavedRef = useRef(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const form = useForm<RecipeFormValues>({
    defaultValues: {
      name: recipe?.name ?? '',
      ingredients: recipe?.ingredients.map((item) => createFormulaRow(item, formatter)) ?? [
        BLANK_ROW,
      ],
      notes: recipe?.notes ?? '',
      pastedText: '',
    },
  });

  /** Returns to the recipe list, or to the other tab that opened the editor. */
  function leaveEditor(): void {
    isSavedRef.current = true;
    const [tabsRoute] = navigation.getState()?.routes ?? [];
    const isFromRecipesTab = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute) === '(recipes)';
    if (isFromRecipesTab) {
      navigation.dispatch(
        StackActions.popTo('(tabs)', {
          screen: '(recipes)',
          params: { screen: 'recipes', pop: true },
        }),
      );
    } else navigation.goBack();
  }

  function saveRecipe(values: RecipeFormValues): void {
    const ingredients = parseFormulaRows(values.ingredients, formatter.locale);
    if (!ingredients) return;
    const draft = { name: values.name, notes: values.notes, ingredients };
    const result = runWrite(({ recipes }) =>
      recipe ? recipes.updateRecipe(recipe.id, draft) : recipes.createRecipe(draft),
    );
    if (result.ok) leaveEditor();
  }

  return (
    <FormProvider {...form}>
      <ScreenLayout
        overline="Recipe"
        title={recipe ? 'Edit recipe' : 'New recipe'}
        backButton="close"
        action={
          recipe
            ? { label: 'Delete recipe', icon: Trash, onPress: () => setIsConfirmingDelete(true) }
            : undefined
        }
      >
        <ScreenBody keyboardAttachmentHeight={footerHeight}>
          <RecipeFields isNew={recipe === null} isExample={recipe?.isExample ?? false} />
        </ScreenBody>
        <EditorFooter
          onHeightChange={setFooterHeight}
          onSave={() => void form.handleSubmit(saveRecipe)()}
        />
      </ScreenLayout>
      <DiscardGuard hasChanges={form.formState.isDirty} isSavedRef={isSavedRef} />
      {recipe && isConfirmingDelete && (
        <DeleteRecipeSheet
          recipe={recipe}
          onDeleted={leaveEditor}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormProvider>
  );
}

export function RecipeEditorScreen(): ReactNode {
  const { recipeId } = useLocalSearchParams<{ recipeId?: string }>();
  const { recipes } = useStore();
  // Read once: from here on, the form holds the values.
  const [recipe] = useState(() => (recipeId ? recipes.getRecipe(recipeId) : null));
  if (recipeId && !recipe) return <DeletedRecordScreen recordType="Recipe" />;
  return <RecipeEditor recipe={recipe} />;
}
