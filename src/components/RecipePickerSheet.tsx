import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { openEditor } from '@/hooks/navigation';
import { useRecipeCount, useRecipeList } from '@/state/queries';
import { GroupedItem } from '@/ui/GroupedItem';
import { ListRow } from '@/ui/ListRow';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';
import { VirtualList } from '@/ui/VirtualList';

import { NoMatchesCard, NoRecipesCard } from './recipeEmptyStates';
import { RecipeOption } from './RecipeOption';

/** Offers a typed formula as an alternative to a saved recipe. */
export type ManualOption = { isSelected: boolean; onSelect: () => void };

type RecipePickerSheetProps = {
  selectedRecipeId?: string;
  manualOption?: ManualOption;
  onSelect: (recipeId: string) => void;
  onClose: () => void;
};

function RecipeOptionList({
  selectedRecipeId,
  manualOption,
  onSelect,
  onClose,
}: RecipePickerSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const hasRecipes = useRecipeCount() > 0;
  const { items: recipes, loadMoreItems } = useRecipeList(searchText);

  function selectRecipe(recipeId: string): void {
    onClose();
    onSelect(recipeId);
  }

  function selectManualFormula(): void {
    onClose();
    manualOption?.onSelect();
  }

  function startNewRecipe(): void {
    onClose();
    openEditor();
  }

  return (
    <>
      {hasRecipes && (
        <SearchField label="Search recipes" value={searchText} onChangeText={setSearchText} />
      )}
      <VirtualList
        data={recipes}
        scrollResetKey={searchText}
        keyExtractor={(recipe) => recipe.id}
        onEndReached={loadMoreItems}
        renderItem={({ item: recipe, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === recipes.length - 1}>
            <RecipeOption
              recipe={recipe}
              isSelected={recipe.id === selectedRecipeId}
              onSelect={selectRecipe}
            />
          </GroupedItem>
        )}
        ListHeaderComponent={
          manualOption && searchText === '' ? (
            <GroupedItem isFirst isLast>
              <ListRow
                icon={Pencil}
                title="Enter formula"
                detail="Without saving a recipe"
                onPress={selectManualFormula}
              />
            </GroupedItem>
          ) : null
        }
        ListEmptyComponent={
          hasRecipes ? (
            <NoMatchesCard searchText={searchText} onClearSearch={() => setSearchText('')} />
          ) : (
            <NoRecipesCard onNewRecipe={startNewRecipe} onExampleLoaded={selectRecipe} />
          )
        }
      />
    </>
  );
}

export function RecipePickerSheet(props: RecipePickerSheetProps): ReactNode {
  return (
    <Sheet hasOwnScrolling title="Choose a recipe" onClose={props.onClose}>
      <RecipeOptionList {...props} />
    </Sheet>
  );
}
