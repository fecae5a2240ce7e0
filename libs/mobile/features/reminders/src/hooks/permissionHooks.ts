import { useServices, type PermissionStatus } from '@snipstow/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { enableNotifications } from '../notificationPermission';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** `useReminderScheduling` keeps this query current. */
export function useNotificationPermissionQuery(): UseQueryResult<PermissionStatus> {
  const { notificationScheduler } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notificationScheduler.getPermission(),
  });
}

export function useEnableNotificationsMutation(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => enableNotifications(services),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  });
}
