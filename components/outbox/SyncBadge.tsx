import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { CircleAlert, CloudUpload } from '@/components/ui/icons';
import type { HeldAudit } from '@/store/outbox/types';

const looks: Record<'waiting' | 'refused', BadgeProps> = {
  waiting: { label: 'Waiting to sync', tone: 'warning', icon: CloudUpload },
  refused: { label: 'Not accepted', tone: 'danger', icon: CircleAlert },
};

export function SyncBadge({ sync }: Pick<HeldAudit, 'sync'>): ReactElement | null {
  return sync === 'synced' ? null : <Badge {...looks[sync]} />;
}
