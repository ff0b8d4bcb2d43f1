// Every limit is inclusive.

export const MAX_INGREDIENT_COUNT = 30;
export const MAX_MIX_COUNT = 50;
export const MAX_RUN_COUNT = 50;

/** 100 kg: the limit for one entered weight, a run total and a scaled total. */
export const MAX_MILLIGRAMS = 100_000_000;
export const MAX_PORTION_COUNT = 100_000;
export const MAX_PRICE = 100_000_000;
export const MAX_GRAMS_PER_MILLILITER = 25;

/** Applies to recipe names and run names. */
export const MAX_TITLE_LENGTH = 80;
export const MAX_INGREDIENT_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_PASTED_TEXT_LENGTH = 20_000;
export const MAX_BACKUP_MEGABYTES = 50;
