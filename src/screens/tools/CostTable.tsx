import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateCosts } from '@/lib/cost';
import type { Ingredient, Recipe } from '@/lib/recipe';
import { useFormatter } from '@/state/settings';
import { useWrite } from '@/state/useWrite';
import { Badge } from '@/ui/Badge';
import { DividedCard } from '@/ui/Card';
import { FlatPressable } from '@/ui/FlatPressable';
import { Icon } from '@/ui/Icon';
import { TableHeading, TableRow } from '@/ui/Table';
import { Text } from '@/ui/Text';

import { PriceSheet } from './PriceSheet';

/** The cost of each ingredient. A price entered here is saved on the recipe. */
export const CostTable = memo(function CostTable({ recipe }: { recipe: Recipe }): ReactNode {
  const { formatMoney, formatNumber, formatWeight } = useFormatter();
  const runWrite = useWrite();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedIngredient = editedIndex === null ? undefined : recipe.ingredients[editedIndex];
  const { ingredientCosts } = calculateCosts(recipe.ingredients);

  function savePrice(costPerKilogram: number | null): void {
    const ingredients = recipe.ingredients.map((item, index) =>
      index === editedIndex ? { ...item, costPerKilogram } : item,
    );
    const result = runWrite((store) =>
      store.recipes.updateRecipe(recipe.id, { ...recipe, ingredients }),
    );
    if (result.ok) setEditedIndex(null);
  }

  function describePrice({ milligrams, costPerKilogram }: Ingredient): string {
    if (costPerKilogram === null) return `${formatWeight(milligrams)}, not priced`;
    return `${formatWeight(milligrams)} at ${formatNumber(costPerKilogram, 2, 4)} per kg`;
  }

  return (
    <>
      <DividedCard>
        <TableHeading
          title="Where the money goes"
          barValues={ingredientCosts.map((cost) => cost ?? 0)}
        />
        {recipe.ingredients.map((ingredient, index) => {
          const cost = ingredientCosts[index] ?? null;
          const label =
            cost === null
              ? `Add price for ${ingredient.name}`
              : `${ingredient.name} costs ${formatMoney(cost)}. Change price`;
          return (
            <TableRow
              key={index}
              name={ingredient.name}
              detail={describePrice(ingredient)}
              seriesIndex={index}
            >
              <FlatPressable
                aria-label={label}
                onPress={() => setEditedIndex(index)}
                style={styles.price}
              >
                {cost === null ? (
                  <View>
                    <Badge variant="primary" label="Add price" />
                  </View>
                ) : (
                  <>
                    <Text variant="number">{formatMoney(cost)}</Text>
                    <Icon glyph={Pencil} color="textSecondary" size={15} />
                  </>
                )}
              </FlatPressable>
            </TableRow>
          );
        })}
      </DividedCard>
      {editedIngredient && (
        <PriceSheet
          ingredient={editedIngredient}
          onSave={savePrice}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  price: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -2 },
});
