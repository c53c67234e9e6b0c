/**
 * Goes back if the previous screen is the route `name` with `params`, and otherwise opens it, so
 * that two screens that link to each other do not grow the stack.
 */
export function openLinkedScreen(navigation, name, params) {
  const { routes, index } = navigation.getState();
  const previousRoute = routes[index - 1];
  const isPreviousRoute =
    previousRoute?.name === name &&
    Object.entries(params).every(([key, value]) => previousRoute.params?.[key] === value);

  if (isPreviousRoute) navigation.goBack();
  else navigation.navigate(name, params);
}
