import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';

import { showErrorToast } from '@/stores/toast-store';

type OptimisticChange<Data> = {
  updateData: (data: Data) => Data;
  sendRequest: () => Promise<unknown>;
  onSuccess?: () => void;
};

/** Returns a function that changes the data of `queryKey` at once, and reverts it with a toast if the request fails. */
export function useOptimisticMutation<Data>(queryKey: QueryKey): (change: OptimisticChange<Data>) => void {
  const queryClient = useQueryClient();

  const { mutate } = useMutation({
    mutationKey: queryKey,
    // Sends the requests in order.
    scope: { id: JSON.stringify(queryKey) },
    mutationFn: ({ sendRequest }: OptimisticChange<Data> & { revertData: () => void }) => sendRequest(),
    onSuccess: (_, { onSuccess }) => onSuccess?.(),
    onError(error, { revertData }) {
      revertData();
      showErrorToast(error);
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) void queryClient.invalidateQueries({ queryKey });
    },
  });

  return (change) => {
    void queryClient.cancelQueries({ queryKey });
    const previousData = queryClient.getQueryData<Data>(queryKey);
    const changedData = queryClient.setQueryData<Data>(queryKey, (data) => data && change.updateData(data));

    // A sign-out or a permission change drops the data, and `previousData` must not bring it back.
    function revertData() {
      if (queryClient.getQueryData(queryKey) === changedData) queryClient.setQueryData(queryKey, previousData);
    }

    mutate({ ...change, revertData });
  };
}
