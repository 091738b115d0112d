import * as yup from 'yup';
import { LIMITS } from '../limits';
import type { Instant } from '../time/instants';
import { field } from './fields';
import { pageQuery } from './paging';

export type NoticeKind =
  'failed' | 'assigned' | 'corrected' | 'due' | 'reminder' | 'digest' | 'subscription' | 'deletion';

/** One of several things that a notice tells of, with the screen that shows it. */
export interface NoticePart {
  title: string;
  text: string;
  path: string;
}

export interface Notice {
  id: string;
  kind: NoticeKind;
  title: string;
  body: string;
  findingId: string | null;
  auditId: string | null;
  /** The details that its body sums up. Only a digest has them. */
  parts: NoticePart[] | null;
  at: Instant;
  readAt: Instant | null;
}

const noticeFilters = yup.object({ unread: yup.boolean() });
export type NoticeFilters = yup.InferType<typeof noticeFilters>;

export const noticesQuery = pageQuery.concat(noticeFilters);
export type NoticesQuery = yup.InferType<typeof noticesQuery>;

export const readAllInput = yup.object({
  /** The newest notice that the person was shown. Any that came after it stay unread. */
  upToId: field.id(),
});
export type ReadAllInput = yup.InferType<typeof readAllInput>;

export const deviceInput = yup.object({ deviceId: field.text(LIMITS.deviceId).required() });
