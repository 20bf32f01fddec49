/** An omitted count is 0. */
export interface GeneratorOptions {
  seed: string;
  entryCount?: number;
  bottleCount?: number;
  wearCount?: number;
  runCount?: number;
}
