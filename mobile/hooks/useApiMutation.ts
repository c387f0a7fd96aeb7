import type { EndpointName, ReplyOf, RequestOf } from '@ppc/core/contract/index';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { messageOf } from '@/lib/apiError';
import { toast } from '@/lib/feedback';
import { refresh } from '@/lib/queryClient';

interface WriteOptions<N extends EndpointName> {
  /** The toast to show. */
  success?: string;
  onSuccess?: (reply: ReplyOf<N>, request: RequestOf<N>) => unknown;
  /** The queries that this changes; all of them unless given. */
  refreshes?: readonly EndpointName[];
  /** The caller shows failures itself. */
  quiet?: boolean;
}

/** Stays pending until the screen shows the change, so a control never flicks back. */
export function useApiMutation<N extends EndpointName>(
  name: N,
  { success, onSuccess, refreshes, quiet }: WriteOptions<N> = {},
): UseMutationResult<ReplyOf<N>, Error, RequestOf<N>> {
  return useMutation({
    mutationFn: (request: RequestOf<N>) => api(name, request),
    onSuccess: async (reply, request) => {
      if (success) toast(success);
      await onSuccess?.(reply, request);
      await refresh(refreshes);
    },
    onError: (error) => {
      if (!quiet) toast(messageOf(error), 'red');
    },
  });
}
