import { LAYERS, layerTitle, type Team } from '@tierwalk/domain';
import { useTeamsQuery } from '@/store/api/teams';

export const layerOptions = LAYERS.map((layer) => ({ value: layer, label: layerTitle(layer) }));

const noTeams = 'No teams yet. Add them under People & teams.';

/** The teams, and what a field says while it has none to offer. */
export function useTeamChoices(): { teams: Team[]; emptyText: string } {
  const { data, error } = useTeamsQuery();
  if (data) return { teams: data, emptyText: noTeams };
  return { teams: [], emptyText: error ? 'The teams could not be loaded.' : 'Loading teams…' };
}
