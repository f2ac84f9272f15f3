import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { showToast } from '../../ui/toast.tsx';
import { useSession } from '../session/session.ts';

/** Pull to refresh and Retry: sends what waits, fetches the orders, and says so if it could not. */
export function useRefresh(): { refreshing: boolean; refresh: () => void } {
  const session = useSession();
  const [refreshing, setRefreshing] = useState(false);
  async function refresh(): Promise<void> {
    setRefreshing(true);
    const reached = await session.refresh();
    setRefreshing(false);
    if (reached) return;
    showToast({
      tone: 'amber',
      icon: 'sync',
      message: t`Can't reach the server`,
      detail: t`Your work is saved on this phone and sends itself later.`,
    });
  }
  return { refreshing, refresh: () => void refresh() };
}
