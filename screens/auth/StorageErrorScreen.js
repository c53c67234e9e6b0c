import { Screen, ScreenBody, ScreenHeader, StateCard } from '../../components';
import { useSession } from '../../context/SessionContext';

export function StorageErrorScreen() {
  const { restoreSession } = useSession();

  return (
    <Screen>
      <ScreenHeader title="Swagat" />
      <ScreenBody>
        <StateCard
          variant="error"
          title="Couldn't open your work"
          message="This phone's storage did not answer. Try again, or restart the phone."
          action={{ onPress: restoreSession }}
        />
      </ScreenBody>
    </Screen>
  );
}
