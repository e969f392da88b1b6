import { formatRecentTime } from '../../domain/format';
import type { WatchStatus } from '../../services/watchLink';
import { ListRow } from '../ListRow';

interface Props {
  status: WatchStatus;
  lastSyncAt: string | null;
  today: Date;
}

export function WatchStatusRow({ status, lastSyncAt, today }: Props) {
  switch (status) {
    case 'notConnected':
      return <ListRow icon="watch-outline" title="Not connected" />;
    case 'appNotInstalled':
      return (
        <ListRow
          icon="watch-outline"
          iconColor="highlight"
          title="Watch app not installed"
          description="Add Turnline from the Watch app on your iPhone."
        />
      );
    case 'connected':
      return (
        <ListRow
          icon="watch-outline"
          iconColor="secondary"
          title="Connected"
          value={
            lastSyncAt ? `Last sync ${formatRecentTime(lastSyncAt, today)}` : 'Nothing synced yet'
          }
        />
      );
  }
}
