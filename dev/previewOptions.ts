import type { Settings } from '@/lib/settings';

export type PreviewOptions = {
  /** Replaces the stored data with a data set of `sampleData.ts`, `damaged` or `newerSchema`. */
  dataSetName: string | null;
  /** Applied together with `dataSetName`. */
  settings: Partial<Settings>;
  /** Stands in for the system font scale. */
  fontScale: number;
};

/** Reads the URL's query. The launch redirect drops it, so a reload keeps the data. */
export function readPreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(window.location.search);
  return {
    dataSetName: parameters.get('data'),
    settings: {
      hasLargeControls: parameters.get('controls') === 'large',
      displayUnit: parameters.get('unit') === 'oz' ? 'oz' : 'g',
    },
    fontScale: Number(parameters.get('fontScale') ?? 1),
  };
}
