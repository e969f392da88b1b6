import type { Draft } from '../../domain/draft';
import { formatDateTime } from '../../domain/format';
import { Banner } from '../Banner';

interface Props {
  draft: Draft;
}

export function RecoveryBanner({ draft }: Props) {
  const startTime = formatDateTime(draft.result.startedAt);
  return (
    <Banner
      icon="refresh-circle"
      title="Result recovered"
      message={
        draft.status === 'running'
          ? `Turnline closed during your test of ${startTime}. This is its last completed shuttle.`
          : `Turnline closed before you saved your test of ${startTime}.`
      }
    />
  );
}
