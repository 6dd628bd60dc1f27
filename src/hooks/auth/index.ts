import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schema } from '@/data';
import { requestCode, verifyCode } from '@/data/services/auth';
import { useSignIn } from '@/hooks/session';

export type CodeMutation = UseMutationResult<
  unknown,
  Error,
  Schema<'CodeSubmission'>
>;

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestCode });
}

export function useSignInWithCode(): CodeMutation {
  const signIn = useSignIn();
  return useMutation({
    mutationFn: async (submission) => signIn(await verifyCode(submission)),
  });
}
