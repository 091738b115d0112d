import { createSelector } from '@reduxjs/toolkit';
import { defaultDueDate, type Finding, groupBy, wallTime } from '@tierwalk/domain';
import type { RootState } from '../createStore';
import { selectPlant } from '../session/selectors';
import { selectUnsentFails } from './selectors';

/** A finding that opens when its fail reaches the server. Until then it has no number. */
export type WaitingFinding = Pick<
  Finding,
  'id' | 'auditId' | 'questionText' | 'severity' | 'status' | 'dueDate' | 'areaName'
> & { ownerId?: string; refused: boolean };

export const selectWaitingFindings = createSelector(
  [selectUnsentFails, (state: RootState) => state.outbox.pinned, selectPlant],
  (fails, pinned, { areas, utcOffsets }): WaitingFinding[] => {
    const checks = groupBy(fails, ({ item }) => item.auditId + item.questionId);
    // Revisions share the finding that the first of them opens.
    return [...checks.values()].flatMap((revisions) => {
      const [{ id, item, question }] = revisions;
      const audit = pinned[item.auditId];
      if (audit?.answers.some(({ questionId, findingId }) => findingId && questionId === item.questionId))
        return [];
      const area = areas.find((area) => area.id === audit?.areaId);
      return {
        id,
        auditId: item.auditId,
        questionText: question.text,
        severity: question.severity,
        status: revisions.some((revision) => revision.item.fixedNote) ? 'contained' : 'open',
        dueDate:
          item.dueDate ?? defaultDueDate(question.severity, wallTime(utcOffsets, item.answeredAt).date),
        areaName: area?.name ?? '',
        ownerId: item.ownerId ?? area?.ownerUserId,
        refused: revisions.every(({ refusal }) => refusal),
      };
    });
  },
);
