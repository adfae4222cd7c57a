import { useQuery } from '@tanstack/react-query';
import { useStore } from '../../hooks/StoreContext';
import { getBackupState } from '../../storage/backup/backupState';

export const BACKUP_STATE_QUERY_KEY = ['backupState'];

/** Other screens change the counts without invalidating this query, so it is not kept between visits. */
export function useBackupState() {
  const store = useStore();
  return useQuery({ queryKey: BACKUP_STATE_QUERY_KEY, queryFn: () => getBackupState(store), gcTime: 0 });
}
