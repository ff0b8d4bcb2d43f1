import { useContentWidth } from '@/hooks/useContentWidth';
import { useTheme } from '@/hooks/useTheme';
import { estimateTextWidth, isLongName } from '@/lib/textWidth';
import { useInlineFieldWidth } from '@/ui/DecimalField';

type MixRowLayout = {
  /** True when the actual weight field is on its own line, below the target. */
  isStacked: boolean;
  fieldWidth: number;
  checkboxWidth: number;
  targetWidth: number;
};

export const ROW_PADDING = 12;
export const COLUMN_GAP = 10;
/** The row is stacked before the target would shrink below this share of its size. */
const MIN_TARGET_SCALE = 0.7;
const MIN_NAME_WIDTH = 80;

export function useMixRowLayout(
  name: string,
  maxTargetText: string,
  actualText: string,
): MixRowLayout {
  const { sizes, textStyles, textScale } = useTheme();
  const rowWidth = useContentWidth(ROW_PADDING);
  const fieldWidth = useInlineFieldWidth(
    actualText.length > maxTargetText.length ? actualText : maxTargetText,
  );
  const markWidth = sizes.minimumTouch + COLUMN_GAP;
  const minTargetWidth =
    estimateTextWidth(`${maxTargetText}g`) * textStyles.largeNumber.fontSize * MIN_TARGET_SCALE;
  // One point of slack keeps pixel rounding from wrapping the row.
  const widthBesideField = Math.floor(rowWidth - fieldWidth - COLUMN_GAP) - 1;
  const isStacked =
    isLongName(name) ||
    widthBesideField < markWidth + Math.max(minTargetWidth, MIN_NAME_WIDTH * textScale);
  const checkboxWidth = isStacked ? rowWidth : widthBesideField;
  return { isStacked, fieldWidth, checkboxWidth, targetWidth: checkboxWidth - markWidth };
}
