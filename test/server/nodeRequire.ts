/** Node's own `require`, which loads ES modules. Jest's cannot. */
export const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
