import { clsx } from 'clsx';

type StyleSelector<Styles> = (keyof Styles & string) | Partial<Record<keyof Styles, boolean>>;

/** Returns the entries of `styles` that clsx selects: `('row', { addedRow: isAdded })`. */
export function selectStyles<Styles>(
  styles: Styles,
  ...selectors: StyleSelector<NoInfer<Styles>>[]
): Styles[keyof Styles][] {
  const names = clsx(selectors).split(' ').filter(Boolean) as (keyof Styles)[];
  return names.map((name) => styles[name]);
}
