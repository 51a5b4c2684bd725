import type { Loadable } from '../types/loadable';

/** Wraps `data`, which was computed from `sources`, in their combined state. */
export function deriveLoadable<Data>(
  data: Data | undefined,
  sources: Loadable<unknown>[],
): Loadable<Data> {
  return {
    data,
    error: sources.find(source => source.error)?.error ?? null,
    isPaused: sources.some(source => source.isPaused),
    refetch: () => Promise.all(sources.map(source => source.refetch())),
  };
}

/** Withholds the data of `source` until `dependency` has loaded too. */
export function addDependency<Data>(
  source: Loadable<Data>,
  dependency: Loadable<unknown>,
): Loadable<Data> {
  return deriveLoadable(
    dependency.data === undefined ? undefined : source.data,
    [source, dependency],
  );
}
