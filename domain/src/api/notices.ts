import type { Instant } from '../time/instants';

export type NoticeKind =
  'failed' | 'assigned' | 'corrected' | 'due' | 'reminder' | 'digest' | 'subscription' | 'deletion';

export interface Notice {
  id: string;
  kind: NoticeKind;
  title: string;
  body: string;
  findingId: string | null;
  auditId: string | null;
  at: Instant;
  readAt: Instant | null;
}
