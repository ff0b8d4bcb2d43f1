import Smartphone from 'lucide-react-native/icons/smartphone';
import { memo, useState, type ReactElement, type ReactNode } from 'react';

import { NoMatchesCard, NoRecipesCard } from '@/components/recipeEmptyStates';
import { openEditor, openRecipe } from '@/hooks/navigation';
import type { Recipe } from '@/lib/recipe';
import { useLatestRecipeId, useRecipeCount, useRecipeList } from '@/state/queries';
import { useFormatter } from '@/state/settings';
import { Hint } from '@/ui/Hint';
import { ScreenBody } from '@/ui/ScreenBody';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { SearchField } from '@/ui/SearchField';
import { VirtualList } from '@/ui/VirtualList';

import { RecipeListItem } from './RecipeListItem';

function renderRecipe({ item }: { item: Recipe }): ReactElement {
  return <RecipeListItem recipe={item} />;
}

const SearchableRecipeList = memo(function SearchableRecipeList(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const { items: recipes, loadMoreItems } = useRecipeList(searchText);
  return (
    <>
      <SearchField label="Search recipes" value={searchText} onChangeText={setSearchText} />
      <VirtualList
        floatingAction={
          recipes.length > 0 ? { label: 'New recipe', onPress: openEditor } : undefined
        }
        data={recipes}
        scrollResetKey={searchText}
        keyExtractor={(recipe) => recipe.id}
        renderItem={renderRecipe}
        onEndReached={loadMoreItems}
        ListEmptyComponent={
          <NoMatchesCard searchText={searchText} onClearSearch={() => setSearchText('')} />
        }
      />
    </>
  );
});

export function RecipeListScreen(): ReactNode {
  const { formatCount } = useFormatter();
  const recipeCount = useRecipeCount();
  const latestRecipeId = useLatestRecipeId();
  return (
    <ScreenLayout overline={`${formatCount(recipeCount)} saved`} title="Recipes" backButton="none">
      {recipeCount > 0 ? (
        // The key resets the search and the scroll offset, so a recipe that was just saved is in view.
        <SearchableRecipeList key={latestRecipeId} />
      ) : (
        <ScreenBody>
          <NoRecipesCard onNewRecipe={openEditor} onExampleLoaded={openRecipe} />
          <Hint isCentered icon={Smartphone} text="No account. Works without a connection." />
        </ScreenBody>
      )}
    </ScreenLayout>
  );
}
