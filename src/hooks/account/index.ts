import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schema } from '@/data';
import {
  acceptInvite,
  addIdentifier,
  deleteAccount,
  removeIdentifier,
  updateNotificationsEnabled,
  updateOwnName,
} from '@/data/services/account';
import {
  ME_QUERY_KEY,
  useMe,
  useRegisterPush,
  useSelectOrganization,
  useSignOut,
} from '@/hooks/session';

type Me = Schema<'Me'>;

function useCacheMe(): (me: Me) => void {
  const queryClient = useQueryClient();
  return (me) => queryClient.setQueryData(ME_QUERY_KEY, me);
}

export function useSetNotificationsEnabled(): UseMutationResult<
  Me,
  Error,
  boolean
> {
  return useMutation({
    mutationFn: updateNotificationsEnabled,
    onSuccess: useCacheMe(),
  });
}

/** Registers this phone for push at launch while notifications are on, and whenever they are turned on. */
export function usePushRegistration(): void {
  const isEnabled = useMe().data?.notificationsEnabled;
  const registerPush = useRegisterPush();

  useEffect(() => {
    if (isEnabled) {
      // The preference also governs e-mails and texts, so it holds when registration fails.
      void Promise.allSettled([registerPush()]);
    }
  }, [isEnabled, registerPush]);
}

export function useUpdateOwnName(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    meta: { invalidates: ['me', 'members', 'shifts'] },
    mutationFn: updateOwnName,
  });
}

export function useAddIdentifier(): UseMutationResult<
  Me,
  Error,
  Schema<'CodeSubmission'>
> {
  return useMutation({
    meta: { invalidates: ['members'] },
    mutationFn: addIdentifier,
    onSuccess: useCacheMe(),
  });
}

export function useRemoveIdentifier(): UseMutationResult<Me, Error, string> {
  return useMutation({
    meta: { invalidates: ['members'] },
    mutationFn: removeIdentifier,
    onSuccess: useCacheMe(),
  });
}

/** Joins the organization and switches to it. */
export function useAcceptInvite(): UseMutationResult<
  Schema<'Membership'>,
  Error,
  string
> {
  const selectOrganization = useSelectOrganization();
  return useMutation({
    mutationFn: acceptInvite,
    onSuccess: ({ organizationId }) => selectOrganization(organizationId),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const signOut = useSignOut();
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => signOut() });
}
