import { useMutation, useQueryClient } from "@tanstack/react-query";
import { messageOf, Unreachable } from "@/platform/failure";
import { isOffline, OFFLINE_WRITE } from "@/platform/network";
import { toast } from "@/ui/toast";
import { useStore } from "./use-store";

export interface Write<Input, Result> {
  /** For a button or a toggle: a failure becomes a toast, and the result `undefined`. */
  run: (input: Input) => Promise<Result | undefined>;
  /** For a form: rejects, so that the form can show the failure beside its field. */
  submit: (input: Input) => Promise<Result>;
  busy: boolean;
}

/** Changes something on the server, then refreshes whatever is on screen. */
export function useWrite<Input = void, Result = unknown>(
  send: (input: Input, storeId: string) => Promise<Result>,
  /** `done` is the toast after a success. */
  { done }: { done?: string } = {},
): Write<Input, Result> {
  const { id } = useStore();
  const client = useQueryClient();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: async (input: Input) => {
      if (isOffline()) throw new Unreachable(OFFLINE_WRITE);
      return send(input, id);
    },
    onSuccess: () => {
      if (done) toast.done(done);
    },
    // Also after a failure: a write that timed out may have arrived.
    onSettled: () => {
      if (!isOffline()) void client.invalidateQueries();
    },
  });
  return {
    submit: mutateAsync,
    run: (input) =>
      mutateAsync(input).catch((error: unknown) => {
        toast.error(messageOf(error));
        return undefined;
      }),
    busy: isPending,
  };
}
