import { Badge } from '../../components';
import { SYNC_STATE_LABELS } from '../../constants/labels';

const LABELS = { unsent: SYNC_STATE_LABELS.queued, refused: SYNC_STATE_LABELS.failed };

/** Marks a record that has changes on this phone only. */
export function SyncBadge({ record, style }) {
  return record.syncState ? <Badge {...LABELS[record.syncState]} style={style} /> : null;
}
