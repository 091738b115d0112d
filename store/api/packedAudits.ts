import { type Question, versionKey, type WalkableAudit } from '@tierwalk/domain';

/** Each question stands once, however many audits ask it, since Android cannot read back a value over 2 MB. */
export interface PackedAudits {
  audits: (Omit<WalkableAudit, 'questions'> & { questions: string[] })[];
  questions: Record<string, Question>;
}

const keyOf = ({ id, version }: Question): string => versionKey(id, version);

/** In a large plant a question's areas are most of its size, and a long outbox would fill the storage with them. */
const forWalking = (question: Question): Question => ({ ...question, areaIds: [] });

export function packAudits(audits: WalkableAudit[]): PackedAudits {
  return {
    audits: audits.map((audit) => ({ ...audit, questions: audit.questions.map(keyOf) })),
    questions: Object.fromEntries(
      audits.flatMap(({ questions }) => questions.map((question) => [keyOf(question), forWalking(question)])),
    ),
  };
}

export function unpackAudits({ audits, questions }: PackedAudits): WalkableAudit[] {
  return audits.map((audit) => ({
    ...audit,
    questions: audit.questions.flatMap((key) => questions[key] ?? []),
  }));
}
