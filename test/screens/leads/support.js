import { screen } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { renderApp } from '../../support';

export async function openLeads(server, options) {
  const app = await renderApp({ server, ...options });
  await app.navigate(ROUTES.tabs, { screen: ROUTES.leads });
  return app;
}

export async function openLeadDetail(server, lead, options) {
  const app = await renderApp({ server, ...options });
  await app.navigate(ROUTES.leadDetail, { leadId: lead.id });
  await screen.findByText('Status history');
  return app;
}
