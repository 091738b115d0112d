import type {
  Area,
  AreaChange,
  NewAreasInput,
  Page,
  Plant,
  PlantChange,
  PlantInput,
  PlantReadiness,
  Shift,
  ShiftChange,
  ShiftInput,
  TimeZoneChoice,
} from '@tierwalk/domain';
import { updateMe } from '../session/profile';
import { api } from './base';
import { allPages } from './paging';
import { showAtOnce } from './showAtOnce';

const AFFECTED = ['Plant', 'Schedule', 'Audit', 'Report'] as const;

export const {
  useTimeZonesQuery,
  useReadinessQuery,
  useCreatePlantMutation,
  useUpdatePlantMutation,
  useAddShiftMutation,
  useUpdateShiftMutation,
  useAddAreasMutation,
  useUpdateAreaMutation,
} = api.injectEndpoints({
  endpoints: (build) => {
    const writePlant = <Body extends object>(method: 'POST' | 'PATCH', url: string) =>
      build.mutation<Plant, Body>({
        query: (body) => ({ url, method, body }),
        invalidatesTags: AFFECTED,
        onQueryStarted: showAtOnce((plant: Plant, dispatch) => dispatch(updateMe({ plant }))),
      });
    return {
      timeZones: build.query<TimeZoneChoice[], void>(allPages<TimeZoneChoice>('/time-zones')),
      readiness: build.query<PlantReadiness, void>({
        query: () => '/plant/readiness',
        providesTags: ['Question', 'Schedule', 'User', 'Audit'],
      }),
      createPlant: writePlant<PlantInput>('POST', '/plants'),
      updatePlant: writePlant<PlantChange>('PATCH', '/plant'),
      addShift: build.mutation<Shift, ShiftInput>({
        query: (body) => ({ url: '/shifts', method: 'POST', body }),
        invalidatesTags: AFFECTED,
      }),
      updateShift: build.mutation<Shift, ShiftChange & { id: string }>({
        query: ({ id, ...body }) => ({ url: `/shifts/${id}`, method: 'PATCH', body }),
        invalidatesTags: AFFECTED,
      }),
      addAreas: build.mutation<Page<Area>, NewAreasInput>({
        query: (body) => ({ url: '/areas', method: 'POST', body }),
        invalidatesTags: [...AFFECTED, 'Question'],
      }),
      updateArea: build.mutation<Area, AreaChange & { id: string }>({
        query: ({ id, ...body }) => ({ url: `/areas/${id}`, method: 'PATCH', body }),
        invalidatesTags: AFFECTED,
      }),
    };
  },
});
