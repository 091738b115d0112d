export interface Team {
  id: string;
  plantId: string;
  name: string;
  memberIds: string[];
}
