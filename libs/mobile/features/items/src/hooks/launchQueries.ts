import { resolveImagePath, useServices } from '@snipstow/core';
import { migrateDatabase } from '@snipstow/database';
import { IMAGE_DIRECTORY } from '@snipstow/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { deleteUnreferencedFiles } from '../imageFiles';

/** Opens and migrates the database. A failure leaves it untouched, and `refetch` tries again. */
export function useOpenArchiveQuery(): UseQueryResult<null> {
  const { database, fileStore } = useServices();
  return useQuery({
    queryKey: ['openArchive'],
    queryFn: async () => {
      await migrateDatabase(database);
      await fileStore.createDirectory(resolveImagePath(fileStore, IMAGE_DIRECTORY));
      return null;
    },
  });
}

/** Runs once per launch. Work that reuses an existing image file must wait for `isFetched`. */
export function useFileCleanupQuery(): UseQueryResult<null> {
  const services = useServices();
  return useQuery({
    queryKey: ['fileCleanup'],
    queryFn: async () => {
      await deleteUnreferencedFiles(services);
      return null;
    },
  });
}
