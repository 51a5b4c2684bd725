/** Server data as a screen needs it. A react-query result fits this shape. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  /** True when there is no data and loading waits for the network. */
  isPaused: boolean;
  refetch(): Promise<unknown>;
}
