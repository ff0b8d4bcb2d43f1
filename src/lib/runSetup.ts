// Turns the text of the run setup form into a plan, an error, or the next input to ask for.

import { parseGramInput } from './decimalInput';
import { MAX_MILLIGRAMS } from './limits';
import { parsePortionFields, type PortionFormValues } from './portions';
import type { RunSize } from './run';
import { calculateRunPlan, type RunPlan, type RunPlanError } from './runPlan';
import type { NamedWeight } from './weight';

export type RunSizeFields = PortionFormValues & { capacity: string };

export type RunPreview =
  | { status: 'incomplete'; missingInput: 'formula' | 'portions' | 'capacity' }
  | { status: 'blocked'; error: RunPlanError }
  | { status: 'ready'; size: RunSize; plan: RunPlan };

export function previewRun(
  fields: RunSizeFields,
  ingredients: readonly NamedWeight[] | null,
  locale: string,
): RunPreview {
  const portions = parsePortionFields(fields, locale);
  const capacity = parseGramInput(fields.capacity, locale);
  if (!portions) {
    return { status: 'incomplete', missingInput: ingredients ? 'portions' : 'formula' };
  }

  // A field error comes first, but the total limit does not wait for a capacity or a formula.
  const totalMilligrams = portions.portionCount * portions.portionMilligrams;
  if (totalMilligrams > MAX_MILLIGRAMS && (capacity.ok || capacity.error.code === 'blank')) {
    return { status: 'blocked', error: { code: 'totalLimitExceeded', totalMilligrams } };
  }
  if (!ingredients) return { status: 'incomplete', missingInput: 'formula' };
  if (!capacity.ok) return { status: 'incomplete', missingInput: 'capacity' };

  const size = { ...portions, capacityMilligrams: capacity.value };
  const plan = calculateRunPlan({ ...size, ingredients });
  return plan.ok
    ? { status: 'ready', size, plan: plan.value }
    : { status: 'blocked', error: plan.error };
}
