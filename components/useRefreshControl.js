import { RefreshControl } from 'react-native';

import { COLORS } from '../constants/theme';
import { useAsyncAction } from './useAsyncAction';

/**
 * Returns a `refreshControl` element, or undefined without `onRefresh`. It spins only for the
 * promise that a pull started, never for a background refetch.
 *
 * @param {object} [controlProps] Further props of `RefreshControl`.
 */
export function useRefreshControl(onRefresh, controlProps) {
  const { isPending, runAction } = useAsyncAction(async () => onRefresh());
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      colors={[COLORS.link]}
      tintColor={COLORS.link}
      {...controlProps}
    />
  );
}
