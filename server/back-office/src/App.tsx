import type { ReactElement } from 'react';
import { Admin, Resource } from 'react-admin';
import { dataProvider } from './api/dataProvider';
import { queryClient } from './api/queryClient';
import type { StaffRole } from './api/types';
import { authProvider } from './auth/authProvider';
import { SignInScreen } from './auth/SignInScreen';
import { AppLayout } from './layout/AppLayout';
import { LandingScreen } from './layout/LandingScreen';
import { NotFoundScreen } from './layout/NotFoundScreen';
import { getAllowedSections } from './sections';
import { i18nProvider } from './theme/i18nProvider';
import { theme } from './theme/theme';

function renderResources(roles: StaffRole[]): ReactElement[] {
  return getAllowedSections(roles).map(({ label, resource }) => (
    <Resource key={resource.name} options={{ label }} {...resource} />
  ));
}

export function App(): ReactElement {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      theme={theme}
      darkTheme={null}
      layout={AppLayout}
      loginPage={SignInScreen}
      dashboard={LandingScreen}
      catchAll={NotFoundScreen}
      title="Back office"
      requireAuth
      disableTelemetry
    >
      {renderResources}
    </Admin>
  );
}
