import { parseDecimalInput, parseGramInput } from './decimalInput';
import { convertToMillionths, type Ratio } from './scaling';
import { sumMilligrams, type NamedWeight } from './weight';

export type ScaleMode = 'total' | 'multiplier' | 'ingredient';

type ScaleTarget = {
  mode: ScaleMode;
  /** The target total, the multiplier, or the weight on hand. */
  text: string;
  /** The ingredient on hand. Used only in `ingredient` mode. */
  ingredientIndex: number;
};

/** Returns the exact ratio for `target`, or null while its text is blank or invalid. */
export function parseScaleRatio(
  { mode, text, ingredientIndex }: ScaleTarget,
  ingredients: readonly NamedWeight[],
  locale: string,
): Ratio | null {
  if (mode === 'multiplier') {
    const multiplier = parseDecimalInput(text, 'multiplier', locale);
    if (!multiplier.ok) return null;
    return {
      numerator: convertToMillionths(multiplier.value),
      denominator: convertToMillionths(1),
    };
  }
  const weight = parseGramInput(text, locale);
  const denominator =
    mode === 'total' ? sumMilligrams(ingredients) : ingredients[ingredientIndex]?.milligrams;
  return weight.ok && denominator ? { numerator: weight.value, denominator } : null;
}
