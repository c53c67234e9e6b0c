import { parseKitNumber } from '@swagat/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  IconTile,
  ListCard,
  ListSkeleton,
  LoadErrorCard,
  playSelectionHaptic,
  SectionHeader,
  StateCard,
} from '../../components';
import { INSTAKIT_STATUS_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { formatCount, joinDetails } from '../../formatting';

const TITLE = 'Your kits';
const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

/** Returns the one of `kits` whose number is in the form's field, if any. */
export function useSelectedKit(form, kits = []) {
  const { value } = parseKitNumber(useWatch({ control: form.control, name: 'kitNumber' }));
  return kits.find(({ kitNumber }) => parseKitNumber(kitNumber).value === value);
}

/** @param props.query The result of `useAvailableKitsQuery`. */
export function KitList({ form, query: { data, error, refresh } }) {
  function renderContent() {
    if (data?.items.length > 0) return <KitOptions form={form} {...data} />;
    if (error)
      return <LoadErrorCard error={error} subject="your kits" onRetry={refresh} isCollapsible />;
    if (!data) return <ListSkeleton rowCount={3} />;
    return (
      <StateCard
        isCollapsible
        icon="package"
        title="No kits left"
        message="Ask your branch to assign you more. This account waits in Pending until then."
        action={{ title: 'Check again', variant: 'outline', onPress: refresh }}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={TITLE}
        caption={data && `${formatCount(data.totalCount)} available`}
        style={styles.header}
      />
      {renderContent()}
    </>
  );
}

function KitOptions({ form, items, totalCount }) {
  const { branch } = useSession();
  const selectedKit = useSelectedKit(form, items);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hasHiddenRows = items.length > rowCount;

  function selectKit({ kitNumber }) {
    playSelectionHaptic();
    Keyboard.dismiss();
    form.setValue('kitNumber', kitNumber, { shouldValidate: true });
  }

  return (
    <>
      <View role="radiogroup" aria-label={TITLE} style={styles.options}>
        {items.slice(0, rowCount).map((kit) => (
          <ListCard
            key={kit.id}
            leading={<IconTile icon="package" />}
            title={kit.kitNumber}
            subtitle={joinDetails(INSTAKIT_STATUS_LABELS.available.label, branch.name)}
            isSelected={kit === selectedKit}
            onPress={() => selectKit(kit)}
          />
        ))}
      </View>
      {hasHiddenRows && (
        <Button
          variant="text"
          title="Show more kits"
          trailingIcon="chevron-down"
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
      {!hasHiddenRows && totalCount > items.length && (
        <AppText variant="caption" align="center">
          Scan or enter the number of a kit that is not listed.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  options: { gap: SPACING.md },
});
