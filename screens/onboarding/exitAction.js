import { CommonActions } from '@react-navigation/native';

import { ROUTES } from '../../navigation/routes';

export function createAccountRoute(accountId, { isJustSubmitted }) {
  return { name: ROUTES.accountDetail, params: { accountId, isJustSubmitted } };
}

/**
 * Returns the navigation action that closes the wizard, the top screen of `state`.
 * @param {string} [options.goneDraftId] A draft that no longer exists. Its other screens close too.
 * @param {{ name: string, params: object }} [options.route] Opens in place of the wizard.
 */
export function createExitAction(state, { goneDraftId, route }) {
  const keptRoutes = state.routes
    .slice(0, -1)
    .filter(({ params }) => !goneDraftId || (params?.draftId ?? params?.accountId) !== goneDraftId);
  const routes = route ? [...keptRoutes, route] : keptRoutes;
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
