/**
 * An upper estimate of the width of `text` in the number typeface, in multiples of the font size.
 * It lets a weight be sized before layout, so it is never truncated and never resizes on screen.
 */
export function estimateTextWidth(text: string): number {
  const narrowCount = text.replace(/[^\s.,'’il]/g, '').length;
  return narrowCount * 0.3 + (text.length - narrowCount) * 0.62;
}

const LONG_NAME_LENGTH = 30;

/** A long name gets a line of its own, or a smaller heading. */
export function isLongName(name: string): boolean {
  return name.length > LONG_NAME_LENGTH;
}
