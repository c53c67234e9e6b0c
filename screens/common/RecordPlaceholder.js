import { useNavigation } from '@react-navigation/native';

import {
  DetailSkeleton,
  LoadErrorCard,
  Screen,
  ScreenBody,
  ScreenHeader,
  StateCard,
} from '../../components';
import { getErrorMessage } from '../../constants/messages';

/** The `query.error` of a record that the agent can view but not change. */
export const FORBIDDEN_ERROR = { code: 'forbidden' };

/**
 * A whole screen for a record that is loading, gone or out of reach.
 * @param props.query A query with `error` and `refresh`.
 * @param {string} props.subject Completes "Couldn't load …", such as "this lead".
 */
export function RecordPlaceholder({ title, subject, query: { error, refresh } }) {
  const navigation = useNavigation();

  function renderState() {
    if (!error) return <DetailSkeleton />;
    if (error.code !== 'not_found')
      return <LoadErrorCard error={error} subject={subject} onRetry={refresh} />;
    return (
      <StateCard
        icon="search"
        title={`Couldn't find ${subject}`}
        message={getErrorMessage(error)}
        action={{ title: 'Back', variant: 'outline', onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScreenBody>{renderState()}</ScreenBody>
    </Screen>
  );
}
