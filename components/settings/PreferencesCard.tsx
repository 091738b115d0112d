import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { failureOf } from '@/components/ui/failure';
import { SwitchField } from '@/components/ui/SwitchField';
import { usePlant, useUser } from '@/hooks/useSession';
import { useUpdatePlantMutation } from '@/store/api/plant';
import { useChangeProfileMutation } from '@/store/api/users';

const notSaved = (error: unknown): string | undefined =>
  error ? `Not saved. ${failureOf(error).message}` : undefined;

/** A switch moves at once, and moves back if its change is not saved. */
export function PreferencesCard(): ReactElement {
  const user = useUser();
  const plant = usePlant();
  const isAdmin = user.role === 'admin';
  const [updatePlant, photos] = useUpdatePlantMutation();
  const [changeProfile, profile] = useChangeProfileMutation();
  const { photoSetting = plant.photoSetting } = (photos.isLoading && photos.originalArgs) || {};
  const { notifications = user.notifications } = (profile.isLoading && profile.originalArgs) || {};

  return (
    <Card title="Preferences">
      <SwitchField
        label="Photo setting"
        hint={`Offers photos on every answer. A fail always offers one. ${isAdmin ? 'Applies to the whole plant.' : 'Your plant’s admins set this.'}`}
        value={photoSetting}
        disabled={!isAdmin}
        error={notSaved(photos.error)}
        onChange={(on) => updatePlant({ photoSetting: on })}
      />
      <SwitchField
        label="Notifications"
        hint="Sends you alerts and reminders. When off, they appear only under the bell."
        value={notifications}
        error={notSaved(profile.error)}
        onChange={(on) => changeProfile({ notifications: on })}
      />
    </Card>
  );
}
