import { router, useLocalSearchParams } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Copy from 'lucide-react-native/icons/copy';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Scaling from 'lucide-react-native/icons/scaling';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { DeletedRecordScreen } from '@/components/DeletedRecordScreen';
import { FormulaTable } from '@/components/FormulaTable';
import { FormulaTotalCard } from '@/components/FormulaTotalCard';
import { openEditor, openRecipe } from '@/hooks/navigation';
import type { Recipe } from '@/lib/recipe';
import { formatRecipeShareText } from '@/lib/recipeShareText';
import { appendTitleSuffix } from '@/lib/text';
import { isLongName } from '@/lib/textWidth';
import { useRecipe } from '@/state/queries';
import { useSetSnackbar } from '@/state/snackbar';
import { useOpenRunSetup } from '@/state/useOpenRunSetup';
import { useShareText } from '@/state/useShareText';
import { useSingleWrite } from '@/state/useWrite';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { DividedCard } from '@/ui/Card';
import { FlexItem, WrappingRow } from '@/ui/Flex';
import { Hint } from '@/ui/Hint';
import { ListRow } from '@/ui/ListRow';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { Text } from '@/ui/Text';

const RECIPE_TOOLS = [
  { label: 'Scale', icon: Scaling, pathname: '/scale' },
  { label: 'Plan yield', icon: LayoutGrid, pathname: '/yield' },
  { label: 'Cost', icon: Coins, pathname: '/cost' },
];

function RecipeDetail({ recipe }: { recipe: Recipe }): ReactNode {
  const runWrite = useSingleWrite();
  const setSnackbar = useSetSnackbar();
  const shareText = useShareText();
  const openRunSetup = useOpenRunSetup();
  const params = { recipeId: recipe.id };

  function duplicateRecipe(): void {
    const draft = { ...recipe, name: appendTitleSuffix(recipe.name, ' copy') };
    const result = runWrite((store) => store.recipes.createRecipe(draft));
    if (!result.ok) return;
    setSnackbar({ text: 'Duplicated. This is the copy.' });
    openRecipe(result.value);
  }

  return (
    <ScreenLayout
      overline="Recipe"
      title={isLongName(recipe.name) ? 'Details' : recipe.name}
      action={{ label: 'Edit', icon: Pencil, onPress: () => openEditor(recipe.id) }}
    >
      <ScreenBody footer={<Button label="Start mix run" onPress={() => openRunSetup(params)} />}>
        {isLongName(recipe.name) && <Text variant="subheading">{recipe.name}</Text>}
        {recipe.isExample && <Badge label="Example" variant="accent" />}
        <FormulaTotalCard ingredients={recipe.ingredients} />
        <FormulaTable ingredients={recipe.ingredients} />
        <WrappingRow>
          {RECIPE_TOOLS.map(({ label, icon, pathname }) => (
            <FlexItem key={label} basis={84}>
              <Button
                layout="tile"
                variant="outlined"
                label={label}
                icon={icon}
                onPress={() => router.navigate({ pathname, params })}
              />
            </FlexItem>
          ))}
        </WrappingRow>
        {recipe.notes.trim() !== '' && <Hint icon={NotebookPen} text={recipe.notes.trim()} />}
        <DividedCard>
          <ListRow
            icon={Share}
            title="Share recipe"
            detail="As plain text"
            onPress={() => void shareText(() => formatRecipeShareText(recipe))}
          />
          <ListRow
            icon={Copy}
            title="Duplicate"
            detail="Start a variation"
            onPress={duplicateRecipe}
          />
        </DividedCard>
      </ScreenBody>
    </ScreenLayout>
  );
}

export function RecipeDetailScreen(): ReactNode {
  const recipe = useRecipe(useLocalSearchParams<{ recipeId: string }>().recipeId);
  return recipe ? (
    <RecipeDetail key={recipe.id} recipe={recipe} />
  ) : (
    <DeletedRecordScreen recordType="Recipe" />
  );
}
