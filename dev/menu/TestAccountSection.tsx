import type { ReactElement } from 'react';
import { logIn, type Credentials } from '@/api/auth';
import type { HttpClient } from '@/api/httpClient';
import { Chip } from '@/components/shared';
import { saveSession } from '@/stores/sessionStore';
import { MenuSection } from './MenuSection';
import { showDevError, useDevResource } from './useDevResource';

type TestAccount = Credentials & { label: string };

export function TestAccountSection({ http }: { http: HttpClient }): ReactElement {
  const accounts = useDevResource<TestAccount[]>(http, '/dev/accounts');

  return (
    <MenuSection title="Sign in as">
      {accounts?.map(({ label, email, password }) => (
        <Chip
          key={email}
          label={label}
          onPress={() => logIn(http, { email, password }).then(saveSession).catch(showDevError)}
        />
      ))}
    </MenuSection>
  );
}
