import { type Closure, type ClosureInput, closureInput, field, pageQuery } from '@tierwalk/domain';
import { type Order, pageOf } from '../../db/paging';
import { requireIds } from '../../db/references';
import { found } from '../../db/sql';
import { type MemberContext, route } from '../../http/route';
import { editPlan } from '../planning/replan';

const LATEST_FIRST: Order<Closure> = {
  direction: 'desc',
  keys: [
    { column: '"from"', key: 'from', schema: field.date() },
    { column: 'id', key: 'id', schema: field.id() },
  ],
};

async function addClosure(context: MemberContext, input: ClosureInput): Promise<Closure> {
  const { tx } = context;
  await requireIds(tx, 'areas', 'areaIds', input.areaIds);
  const [closure] = await editPlan<Closure[]>(context, () =>
    tx<Closure>('closures').insert(input).returning('*'),
  );
  return found(closure);
}

async function removeClosure(context: MemberContext): Promise<Closure> {
  const { tx, id } = context;
  const [closure] = await editPlan<Closure[]>(context, () =>
    tx<Closure>('closures').where({ id }).delete().returning('*'),
  );
  return found(closure);
}

export const closureRoutes = [
  route({
    method: 'get',
    path: '/closures',
    access: 'admin',
    input: pageQuery,
    handler: ({ tx }, paging) => pageOf(tx('closures'), LATEST_FIRST, paging),
  }),
  route({ method: 'post', path: '/closures', access: 'admin', input: closureInput, handler: addClosure }),
  route({ method: 'delete', path: '/closures/:id', access: 'admin', handler: removeClosure }),
];
