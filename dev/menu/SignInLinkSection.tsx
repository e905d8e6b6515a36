import { createURL, openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import type { HttpClient } from '@/api/httpClient';
import { AppText, Chip } from '@/components/shared';
import { MenuSection } from './MenuSection';
import { showDevError, useDevResource } from './useDevResource';

const MAX_LINK_COUNT = 3;

export function SignInLinkSection({ http }: { http: HttpClient }): ReactElement {
  const links = useDevResource<{ email: string; token: string }[]>(http, '/dev/sign-in-links');

  function openLink(token: string): void {
    openURL(createURL('sign-in', { queryParams: { token } })).catch(showDevError);
  }

  return (
    <MenuSection title="Open a sign-in link">
      {links?.length === 0 && (
        <AppText variant="caption">Ask for a link, then open this menu again.</AppText>
      )}
      {links?.slice(0, MAX_LINK_COUNT).map(({ email, token }) => (
        <Chip key={token} label={email} icon="email-outline" onPress={() => openLink(token)} />
      ))}
    </MenuSection>
  );
}
