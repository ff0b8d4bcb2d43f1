// What each kind of number field accepts. The parser and the field components both read this.

import { MAX_GRAMS_PER_MILLILITER, MAX_MILLIGRAMS, MAX_PORTION_COUNT, MAX_PRICE } from './limits';
import { MILLIGRAMS_PER_UNIT } from './weight';

export type DecimalRules = {
  /** The symbol shown in the field and in messages. */
  unit: string;
  /** Matches the lowercase unit text that may follow the number. */
  unitPattern: RegExp;
  /** Matches a symbol that is dropped before parsing, such as a currency sign. */
  symbolPattern?: RegExp;
  /**
   * How to read a single mark before exactly three digits, as in `1,500`. The two `thousands`
   * policies read it as a group separator when the locale groups with that mark.
   */
  threeDigitPolicy: 'thousandsOrRefuse' | 'thousandsOrDecimal' | 'decimal';
  allowsFractions: boolean;
  allowsZero: boolean;
  maximum: number;
  maxDecimalCount: number;
  /** Replaces `maxDecimalCount` for values below 1. */
  maxDecimalCountBelowOne?: number;
};

const DECIMAL_DEFAULTS = {
  threeDigitPolicy: 'decimal',
  allowsFractions: false,
  allowsZero: false,
  maxDecimalCount: 6,
} as const;

const FRACTION_DEFAULTS = { ...DECIMAL_DEFAULTS, allowsFractions: true } as const;

const GRAM_RULES: DecimalRules = {
  ...DECIMAL_DEFAULTS,
  unit: 'g',
  unitPattern: /^(g|grs?|gms?|gram[ao]?s?|gramm(es?|i)?|г|гр)$/,
  threeDigitPolicy: 'thousandsOrRefuse',
  maximum: MAX_MILLIGRAMS / MILLIGRAMS_PER_UNIT.g,
  maxDecimalCount: 2,
  maxDecimalCountBelowOne: 3,
};

const OUNCE_RULES: DecimalRules = {
  ...FRACTION_DEFAULTS,
  unit: 'oz',
  unitPattern: /^(ozs?|ounces?)$/,
  maximum: MAX_MILLIGRAMS / MILLIGRAMS_PER_UNIT.oz,
};

const POUND_RULES: DecimalRules = {
  ...FRACTION_DEFAULTS,
  unit: 'lb',
  unitPattern: /^(lbs?|pounds?)$/,
  maximum: MAX_MILLIGRAMS / MILLIGRAMS_PER_UNIT.lb,
};

const RULES_BY_KIND = {
  g: GRAM_RULES,
  actualGrams: { ...GRAM_RULES, allowsZero: true },
  kg: {
    ...DECIMAL_DEFAULTS,
    unit: 'kg',
    unitPattern: /^(kgs?|kilos?|kilograms?|kilogramm(es?)?|кг)$/,
    maximum: MAX_MILLIGRAMS / MILLIGRAMS_PER_UNIT.kg,
  },
  oz: OUNCE_RULES,
  lb: POUND_RULES,
  /** The two fields of a weight in pounds and ounces, as in 2 lb 0 oz. */
  ouncePart: { ...OUNCE_RULES, allowsZero: true },
  poundPart: { ...POUND_RULES, allowsZero: true },
  ml: {
    ...DECIMAL_DEFAULTS,
    unit: 'ml',
    unitPattern: /^(ml|millilit(er|re)s?)$/,
    threeDigitPolicy: 'thousandsOrRefuse',
    maximum: 100_000,
  },
  l: { ...DECIMAL_DEFAULTS, unit: 'l', unitPattern: /^(l|lit(er|re)s?)$/, maximum: 100 },
  tsp: { ...FRACTION_DEFAULTS, unit: 'tsp', unitPattern: /^(tsp|teaspoon)s?$/, maximum: 20_000 },
  tbsp: { ...FRACTION_DEFAULTS, unit: 'tbsp', unitPattern: /^(tbsp|tablespoon)s?$/, maximum: 5000 },
  cup: { ...FRACTION_DEFAULTS, unit: 'cups', unitPattern: /^(c|cups?)$/, maximum: 400 },
  cm: { ...DECIMAL_DEFAULTS, unit: 'cm', unitPattern: /^cm$/, maximum: 254, maxDecimalCount: 3 },
  in: {
    ...FRACTION_DEFAULTS,
    unit: 'in',
    unitPattern: /^(in|inch(es)?|["”″])$/,
    maximum: 100,
    maxDecimalCount: 3,
  },
  count: {
    ...DECIMAL_DEFAULTS,
    unit: '',
    unitPattern: /^(portions?|pieces?|pcs?|[x×])$/,
    threeDigitPolicy: 'thousandsOrRefuse',
    maximum: MAX_PORTION_COUNT,
    maxDecimalCount: 0,
  },
  price: {
    ...DECIMAL_DEFAULTS,
    unit: '',
    unitPattern: /^(per |\/ ?)kg$/,
    symbolPattern: /[$€£¥₹₽]/,
    threeDigitPolicy: 'thousandsOrDecimal',
    allowsZero: true,
    maximum: MAX_PRICE,
    maxDecimalCount: 4,
  },
  density: {
    ...DECIMAL_DEFAULTS,
    unit: 'g/ml',
    unitPattern: /^g ?\/ ?ml$/,
    maximum: MAX_GRAMS_PER_MILLILITER,
    maxDecimalCount: 4,
  },
  multiplier: {
    ...DECIMAL_DEFAULTS,
    unit: '×',
    unitPattern: /^[x×]$/,
    symbolPattern: /^[x×]/,
    maximum: 100_000,
  },
  percent: { ...DECIMAL_DEFAULTS, unit: '%', unitPattern: /^%$/, maximum: 10_000 },
} satisfies Record<string, DecimalRules>;

export type DecimalKind = keyof typeof RULES_BY_KIND;

export function getDecimalRules(kind: DecimalKind): DecimalRules {
  return RULES_BY_KIND[kind];
}
