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
          message="Swagat could not read what is saved on this phone. Try again, or restart the phone."
          action={{ onPress: restoreSession }}
        />
      </ScreenBody>
    </Screen>
  );
}
