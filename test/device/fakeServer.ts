// The spec's main routes, in memory. It judges with the real server's rules, and a contract test runs against both.
import { randomUUID } from 'node:crypto';
import {
  type AuditLedger,
  byId,
  fieldRefusal,
  type Finding,
  groupBy,
  isNote,
  isOverdue,
  type Me,
  noChanges,
  syncItemParser,
  parseSyncItems,
  recordItem,
  recordItems,
  Refusal,
  statusAt,
  type SyncBatch,
  versionKey,
  type WalkableAudit,
  wallTime,
  weekKey,
} from '@tierwalk/domain';
import { FIXED_PLANT, FIXED_USER, fixedSignIn } from '@/dev/device/fixedSignIn';
import { type Call, page, type Replies } from './replies';

interface World {
  audits: WalkableAudit[];
  people?: Me['user'][];
  plant?: Partial<Me['plant']>;
}

const ledgerOf = ({ questions, answers, ...audit }: WalkableAudit): AuditLedger => ({
  audit: { ...audit, questionCount: questions.length, earlierIssues: [] },
  draws: [
    {
      id: audit.drawId!,
      questionIds: questions.map(({ id }) => id),
      versions: questions.map(({ version }) => version),
    },
  ],
  answers: [],
  findings: [],
});

export function fakeServer({ audits, people = [FIXED_USER], ...world }: World) {
  const plant = { ...FIXED_PLANT, ...world.plant };
  const ledgers = new Map(audits.map((audit) => [audit.id, ledgerOf(audit)]));
  const bank = byId(audits.flatMap(({ questions }) => questions));
  const answers: SyncBatch['answers'] = new Map();
  const dateAt = (instant: string) => wallTime(plant.utcOffsets, instant).date;

  function actorOf({ token }: Call) {
    const actor = people.find((person) => fixedSignIn(person).token === token);
    if (!actor) throw new Refusal('no_session');
    return actor;
  }

  const batchFor = (call: Call): SyncBatch => ({
    ...plant,
    actor: actorOf(call),
    now: call.now,
    ledgers,
    answers,
    questions: new Map(
      [...bank.values()].map((question) => [versionKey(question.id, question.version), question]),
    ),
    changes: noChanges(),
    dateAt,
    newId: randomUUID,
    digest: (text) => text,
  });

  const recordOne = (kind: string) => (call: Call) =>
    recordItem(batchFor(call), syncItemParser()({ auditId: call.id, ...call.body, kind }));

  const auditsAt = (now: string) =>
    audits.map((issued) => {
      const {
        audit: { questionCount, earlierIssues, ...audit },
        answers,
      } = ledgers.get(issued.id)!;
      return {
        ...issued,
        ...audit,
        status: statusAt(audit, now),
        answers: answers.filter(({ isCurrent }) => isCurrent),
      };
    });

  const storedFindings = () =>
    [...ledgers.values()].flatMap(({ audit, findings }) => findings.map((finding) => ({ audit, finding })));

  const findings = (today = ''): Finding[] =>
    storedFindings().map(({ audit, finding }, place) => {
      const area = plant.areas.find(({ id }) => id === audit.areaId)!;
      const owner = people.find(({ id }) => id === (finding.ownerId ?? area.ownerUserId))!;
      return {
        ...finding,
        plantId: plant.id,
        number: place + 1,
        auditId: audit.id,
        layer: audit.layer,
        questionText: bank.get(finding.questionId)!.text,
        areaId: area.id,
        areaName: area.name,
        ownerId: owner.id,
        ownerName: owner.displayName,
        overdue: isOverdue(finding, today),
        closedAt: null,
      };
    });

  function moveFinding({ id, body: { to, note }, now }: Call) {
    const stored = storedFindings().find(({ finding }) => finding.id === id);
    if (!stored) throw new Refusal('not_found');
    if (!isNote(note)) throw fieldRefusal('note_required', 'note');
    stored.finding.status = to;
    return findings(dateAt(now)).find((finding) => finding.id === id);
  }

  function report({ now }: Call) {
    const bars = groupBy(auditsAt(now), ({ layer, periodEnd }) => layer + weekKey(periodEnd));
    const completion = [...bars.values()].map((bar) => ({
      layer: bar[0].layer,
      week: weekKey(bar[0].periodEnd),
      done: bar.filter(({ status }) => status === 'completed').length,
      missed: bar.filter(({ status }) => status === 'missed').length,
    }));
    return { completion };
  }

  const replies: Replies = {
    'GET /health': { ok: true },
    'GET /me': (call: Call) => ({ user: actorOf(call), plant }),
    'GET /users': page(people),
    'GET /me/audits': (call: Call) => {
      const { id } = actorOf(call);
      return page(auditsAt(call.now).filter(({ assigneeId }) => assigneeId === id));
    },
    'GET /questions': ({ query }: Call) =>
      page(
        [...bank.values()].filter(({ layers }) => layers.some((layer) => layer === (query.layer ?? layer))),
      ),
    'POST /sync': (call: Call) => ({ results: recordItems(batchFor(call), parseSyncItems(call.body.items)) }),
    'POST /answers': recordOne('answer'),
    'POST /audits/:id/complete': recordOne('completion'),
    'POST /audits/:id/excuse': recordOne('excuse'),
    'POST /findings/:id/transition': moveFinding,
    'GET /reports': report,
    'GET /findings': ({ query, now }: Call) =>
      page(findings(dateAt(now)).filter(({ ownerId }) => ownerId === (query.owner ?? ownerId))),
  };

  return {
    replies,
    findings,
    answers: () => [...answers.values()],
    audit: (id: string) => ledgers.get(id)!.audit,
  };
}
