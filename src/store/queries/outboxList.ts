import { useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { useCustomerScope } from '../customerScope';

interface OutboxList<Item> {
  /** Undefined until the list has been read from storage. */
  items: Item[] | undefined;
  /** Resolves once the change is durable; only then do `items` show it. */
  updateItems(transform: (items: Item[]) => Item[]): Promise<void>;
}

/** A list that survives restarts and sign-outs, for the current customer. */
export function useOutboxList<Item>(
  name: string,
  schema: z.ZodType<Item[]>,
): OutboxList<Item> {
  const { outbox, queryClient } = useCustomerScope();
  const queryKey = ['outbox', name];
  const { data: items } = useQuery({
    queryKey,
    queryFn: async () => (await outbox.read(name, schema)) ?? [],
    networkMode: 'always',
    staleTime: Infinity,
  });
  return {
    items,
    async updateItems(transform) {
      const updated = await outbox.update(name, schema, stored =>
        transform(stored ?? []),
      );
      queryClient.setQueryData(queryKey, updated);
    },
  };
}
