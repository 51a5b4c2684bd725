export interface RunningService {
  stop(): Promise<void>;
}

export const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Tracks services so that they stop once, in reverse order of starting. */
export function createServiceGroup() {
  const startups: Promise<RunningService | null>[] = [];
  let shutdown: Promise<void> | null = null;

  async function stopServices(): Promise<void> {
    for (const startup of startups.toReversed()) {
      const service = await startup;
      await service?.stop();
    }
  }

  return {
    start<Service extends RunningService>(
      startService: () => Promise<Service>,
    ): Promise<Service> {
      if (shutdown) {
        throw new Error('Startup was interrupted.');
      }
      const startup = startService();
      // The caller receives a startup error; there is then nothing to stop.
      startups.push(startup.catch(() => null));
      return startup;
    },
    stop(): Promise<void> {
      shutdown ??= stopServices();
      return shutdown;
    },
  };
}
