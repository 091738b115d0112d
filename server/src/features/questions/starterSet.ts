import { type BankTally, fieldRefusal, type StarterOffer, type StarterSetInput } from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { ActorScope } from '../../http/route';
import { editPlan } from '../planning/replan';
import { firstVersion } from './edits';
import { loadPlantNames } from './queries';
import { saveVersions } from './saveVersions';
import { STARTER_SET } from './starter';

const STARTER_TEXTS = STARTER_SET.map(({ text }) => text);

/** Earlier versions count, so a starter question that the plant has reworded is not offered again. */
export async function offerStarterSet(tx: Knex): Promise<StarterOffer[]> {
  const taken: string[] = await tx('question_versions').whereIn('text', STARTER_TEXTS).pluck('text');
  return STARTER_SET.map((question) => ({ ...question, inBank: taken.includes(question.text) }));
}

export function addStarterSet(
  scope: ActorScope,
  { texts = STARTER_TEXTS, areaIds }: StarterSetInput,
): Promise<BankTally> {
  const unknown = texts.find((text) => !STARTER_TEXTS.includes(text));
  if (unknown) throw fieldRefusal('invalid', 'texts', `“${unknown}” is not in the starter set.`);

  return editPlan(scope, async () => {
    const { areas } = await loadPlantNames(scope.tx);
    const placement = { areaIds: areaIds ?? areas.map(({ id }) => id), alertTeamIds: [] };
    const versions = (await offerStarterSet(scope.tx))
      .filter(({ text, inBank }) => !inBank && texts.includes(text))
      .map(({ inBank, ...question }) => firstVersion(scope.plant.id, { ...question, ...placement }));
    await saveVersions(scope, versions);
    return { created: versions.length, updated: 0, unchanged: texts.length - versions.length };
  });
}
