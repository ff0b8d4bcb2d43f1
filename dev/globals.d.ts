declare module '*.wasm' {
  const url: string;
  export default url;
}

interface Window {
  /** Controls of the storage stand-in, for the browser tests and the benchmark. */
  previewStorage: {
    failsWrites: boolean;
    savesCommits: boolean;
    loadDurationMs: number;
    pendingSave: Promise<void>;
  };
}
