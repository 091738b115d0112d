import { REMOVED_USER } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useChangeUserMutation, useEraseUserMutation } from '@/store/api/users';
import { LeavingForm } from './LeavingForm';
import { RoutedPerson } from './PersonScreen';

export function DeactivateScreen(): ReactElement {
  const [changeUser] = useChangeUserMutation();
  return (
    <RoutedPerson>
      {(person) => (
        <LeavingForm
          person={person}
          action="Deactivate"
          effect="They are signed out everywhere and leave their teams. Their name stays on past records, and you can reactivate them."
          doneMessage={`${person.displayName} was deactivated`}
          send={(successor) => changeUser({ id: person.id, active: false, ...successor }).unwrap()}
        />
      )}
    </RoutedPerson>
  );
}

export function EraseScreen(): ReactElement {
  const [eraseUser] = useEraseUserMutation();
  return (
    <RoutedPerson>
      {(person) => (
        <LeavingForm
          person={person}
          action="Erase personal data"
          effect={`Their name, e-mail, password, devices and notices are erased at once. Their audits and findings stay, and read “${REMOVED_USER}”.`}
          confirmation={{
            title: `Erase ${person.displayName}?`,
            message: 'This cannot be undone.',
            confirmLabel: 'Erase',
            danger: true,
          }}
          doneMessage="Personal data erased"
          send={(successor) => eraseUser({ id: person.id, ...successor }).unwrap()}
        />
      )}
    </RoutedPerson>
  );
}
