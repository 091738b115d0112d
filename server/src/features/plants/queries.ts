import {
  accessEndsAt,
  type Area,
  earlier,
  type Plant,
  type Shift,
  subscriptionStatus,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { PlantScope } from '../../db/plantTransaction';
import { zoneNamed } from '../../time/zone';

export function listShifts(tx: Knex): Promise<Shift[]> {
  return tx<Shift>('shifts').orderBy(['start', 'name']);
}

export const AREA_COLUMNS = ['id', 'plantId', 'name', 'ownerUserId', 'active'];

export function listAreas(tx: Knex): Promise<Area[]> {
  return tx('areas').select(AREA_COLUMNS).orderBy('position');
}

export async function describePlant({
  tx,
  plant,
  now,
}: Pick<PlantScope, 'tx' | 'plant' | 'now'>): Promise<Plant> {
  const { id, name, timeZone, plan, photoSetting, auditorsMayExcuse, trialEndsAt } = plant;
  const yearOf = (instant: string): number => new Date(instant).getUTCFullYear();
  return {
    id,
    name,
    timeZone,
    utcOffsets: zoneNamed(timeZone).offsets(yearOf(earlier(plant.createdAt, now)) - 1, yearOf(now) + 1),
    subscriptionStatus: subscriptionStatus(plant, now),
    trialEndsAt,
    accessEndsAt: accessEndsAt(plant),
    plan,
    photoSetting,
    auditorsMayExcuse,
    shifts: await listShifts(tx),
    areas: await listAreas(tx),
  };
}
