import { presentZoneName, zoneCity, type PlantChange, type TimeZoneChoice } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Option } from '@/components/ui/options';
import { StaleNotice } from '@/components/ui/QueryView';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { useBoundField } from '@/components/ui/useBoundField';
import { useTimeZonesQuery } from '@/store/api/plant';

export const deviceTimeZone = (): string => presentZoneName(Intl.DateTimeFormat().resolvedOptions().timeZone);

const asOption = ({ id, name }: TimeZoneChoice): Option => ({
  value: id,
  label: `${zoneCity(id)} · ${name}`,
  hint: id,
});

/** The `timeZone` of the surrounding form. The server lists the zones, since a phone's Intl cannot. */
export function TimeZoneField({ hint }: { hint: string }): ReactElement {
  const { control } = useFormContext<PlantChange>();
  const { value, onChange, error } = useBoundField({ control, name: 'timeZone' });
  const zones = useTimeZonesQuery();
  const chosen = presentZoneName(String(value));
  const listed = zones.data?.map(asOption) ?? [];
  const unlisted = listed.some((option) => option.value === chosen)
    ? []
    : [{ value: chosen, label: zoneCity(chosen) }];
  return (
    <>
      <SearchSelectField
        label="Time zone"
        options={[...unlisted, ...listed]}
        value={chosen}
        {...{ onChange, error, hint }}
      />
      <StaleNotice query={zones} />
    </>
  );
}
