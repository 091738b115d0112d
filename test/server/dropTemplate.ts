import { dropDatabase } from '../../dev/server/databases';

export default function dropTemplate() {
  return dropDatabase(process.env.TEMPLATE_DATABASE!);
}
