import { useMutation, useQueryClient } from '@tanstack/react-query';

interface Task {
  successMessage: string;
  execute(): unknown;
}

export interface DeskAction {
  runTask(successMessage: string, execute: () => unknown): void;
  isPending: boolean;
  successMessage: string | null;
  errorMessage: string | null;
}

/** Tracks a panel's latest task, and refetches the desk's data after it. */
export function useDeskAction(): DeskAction {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: async (task: Task) => task.execute(),
    onSettled: () => queryClient.invalidateQueries(),
  });
  return {
    runTask: (successMessage, execute) =>
      mutation.mutate({ successMessage, execute }),
    isPending: mutation.isPending,
    successMessage: mutation.isSuccess
      ? mutation.variables.successMessage
      : null,
    errorMessage: mutation.error?.message ?? null,
  };
}
