import { byId, type FindingEvent, findingLabel, unique } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { type NewNotice, notify } from './notify';
import { describeSubject, loadSubjects, type Subject } from './subjects';

function noticesFor(event: FindingEvent, finding: Subject): NewNotice[] {
  const { areaName, ownerId } = finding;
  const label = findingLabel(finding.number);
  const about = { occasion: event.id, findingId: finding.id, body: describeSubject(finding) };
  if (event.kind === 'owner')
    return [{ ...about, userId: ownerId, kind: 'assigned', title: `${label} in ${areaName} is now yours` }];
  if (event.kind === 'corrected')
    return [
      { ...about, userId: ownerId, kind: 'corrected', title: `The answer behind ${label} was corrected` },
    ];
  return unique([ownerId, ...finding.teamMemberIds]).map((userId) => ({
    ...about,
    userId,
    kind: 'failed',
    title: `Check failed in ${areaName}`,
  }));
}

export async function announceEvents(scope: PlantScope, events: readonly FindingEvent[]): Promise<void> {
  const news = events.filter(({ kind }) => kind === 'opened' || kind === 'owner' || kind === 'corrected');
  if (news.length === 0) return;
  const subjects = byId(await loadSubjects(scope.tx, { findingIds: news.map(({ findingId }) => findingId) }));
  await notify(
    scope,
    news.flatMap((event) => {
      const finding = subjects.get(event.findingId);
      return finding ? noticesFor(event, finding) : [];
    }),
  );
}
