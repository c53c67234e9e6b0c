import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  BottomSheet,
  Button,
  DetailSkeleton,
  Notice,
  RadioMark,
  Touchable,
} from '../../components';
import { getErrorMessage } from '../../constants/messages';
import { COLORS, RADII, SPACING, TONES } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useProductNames } from '../../queries/products';
import { useCommandActions, useConflictQuery } from '../../queries/unsentChanges';
import { showErrorToast } from '../common/showErrorToast';
import { formatFieldValue, getFieldLabel } from './conflictFields';

/** Shows the fields that two phones changed differently, and queues the agent's choice. */
export function ConflictSheet({ command, onResolved, onClose }) {
  const { timeZone } = useSession();
  const getProductName = useProductNames();
  const { resolveConflict } = useCommandActions();
  const { data: conflict, error, refetch } = useConflictQuery(command);
  const [sidesByPath, setSidesByPath] = useState({});

  const fields = (conflict?.differences ?? []).map(({ path, mine, theirs }) => {
    const context = { getProductName, timeZone };
    const texts = {
      mine: formatFieldValue(path, mine, context),
      theirs: formatFieldValue(path, theirs, context),
    };
    // An empty field is more likely unvisited than cleared.
    return { path, texts, side: sidesByPath[path] ?? (texts.mine ? 'mine' : 'theirs') };
  });

  async function saveChoices() {
    const theirPaths = fields.filter(({ side }) => side === 'theirs').map(({ path }) => path);
    try {
      await resolveConflict(command, conflict, theirPaths);
    } catch (saveError) {
      showErrorToast(saveError);
      return;
    }
    onResolved({ recordId: conflict.record.id });
  }

  function renderContent() {
    if (error) {
      const action = { title: 'Retry', onPress: () => refetch() };
      return <Notice tone="warning" message={getErrorMessage(error)} action={action} />;
    }
    if (!conflict) return <DetailSkeleton cardCount={1} />;
    if (fields.length === 0)
      return <Notice tone="success" message="Both phones have the same details." />;
    return fields.map((field) => (
      <FieldChoice
        key={field.path}
        {...field}
        onChange={(side) => setSidesByPath({ ...sidesByPath, [field.path]: side })}
      />
    ));
  }

  return (
    <BottomSheet
      title="Choose what to keep"
      subtitle={`${command.customerName || 'This draft'} was also changed on another phone.`}
      onClose={onClose}
      footer={conflict && <Button title="Keep these details" onPress={saveChoices} />}
    >
      {renderContent()}
    </BottomSheet>
  );
}

const SIDE_LABELS = { mine: 'This phone', theirs: 'Other phone' };

function FieldChoice({ path, texts, side, onChange }) {
  const label = getFieldLabel(path);

  return (
    <View role="radiogroup" aria-label={label} style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {Object.entries(SIDE_LABELS).map(([optionSide, sideLabel]) => (
        <Touchable
          key={optionSide}
          role="radio"
          aria-checked={side === optionSide}
          onPress={() => onChange(optionSide)}
          style={[styles.option, side === optionSide && styles.selectedOption]}
        >
          <View style={styles.optionTexts}>
            <AppText variant="caption">{sideLabel}</AppText>
            <AppText variant="value">{texts[optionSide] || 'Not given'}</AppText>
          </View>
          <RadioMark isChecked={side === optionSide} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: COLORS.divider,
    borderRadius: RADII.input,
  },
  selectedOption: { borderColor: COLORS.link, backgroundColor: TONES.info.fill },
  optionTexts: { flex: 1 },
});
