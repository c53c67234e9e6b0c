import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, Notice } from '../../components';
import { SPACING, TONES } from '../../constants/theme';
import { ROUTES } from '../../navigation/routes';
import { useMobileMatchesQuery } from '../../queries/leads';

const NO_IDS = [];

/**
 * Says who else has the mobile at `name` in `form`. It never blocks a save: families share phones.
 * @param {(string | null | undefined)[]} [props.excludedIds] The customer's own lead and account.
 */
export function DuplicateMobileNotice({ form, name, excludedIds = NO_IDS }) {
  const navigation = useNavigation();
  const mobileText = useWatch({ control: form.control, name });
  const { matches, isHeldByColleague } = useMobileMatchesQuery(mobileText, excludedIds);

  function openMatch({ type, id }) {
    if (type === 'lead') navigation.push(ROUTES.leadDetail, { leadId: id });
    else navigation.push(ROUTES.accountDetail, { accountId: id });
  }

  if (matches.length === 0 && !isHeldByColleague) return null;
  const finding =
    matches.length > 0 ? 'You already have this number.' : 'This number is already in your branch.';

  return (
    <Notice tone="warning" icon="users" message={`${finding} You can still use it.`}>
      {matches.map((match) => (
        <Button
          key={match.id}
          title={`${match.fullName} (${match.type})`}
          variant="text"
          color={TONES.warning.text}
          trailingIcon="chevron-right"
          style={styles.link}
          onPress={() => openMatch(match)}
        />
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginLeft: -SPACING.sm, marginBottom: -SPACING.sm },
});
