import { ACCOUNT_TYPES } from '@swagat/rules';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  BadgeRow,
  Card,
  Divider,
  FormField,
  IconTile,
  Notice,
  playSelectionHaptic,
  RadioMark,
} from '../../../components';
import { ACCOUNT_TYPE_LABELS } from '../../../constants/labels';
import { COLORS, SPACING } from '../../../constants/theme';
import { formatList, formatPlural, getFirstName } from '../../../formatting';
import { useProductsQuery } from '../../../queries/products';

// More would push the second card off a small screen.
const MAX_PRODUCT_BADGE_COUNT = 5;

function describeCarriedValues({ customer, notes, products }) {
  const fields = [
    'Name',
    'mobile',
    customer.email && 'e-mail',
    notes && 'notes',
    products.length > 0 && formatPlural(products.length, 'product'),
  ];
  return `${formatList(fields.filter(Boolean))} are filled in from the lead.`;
}

function AccountTypeCard({ accountType, isSelected, onSelect }) {
  const { label, description, icon, tone } = ACCOUNT_TYPE_LABELS[accountType];
  const { products } = useProductsQuery();
  const soldProducts = products.filter(({ accountTypes }) => accountTypes.includes(accountType));
  const hiddenCount = soldProducts.length - MAX_PRODUCT_BADGE_COUNT;

  function selectType() {
    playSelectionHaptic();
    onSelect(accountType);
  }

  return (
    <Card
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      style={[styles.card, isSelected && styles.selectedCard]}
      onPress={selectType}
    >
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={52} />
        <View style={styles.titles}>
          <AppText variant="heading">{label}</AppText>
          <AppText variant="caption">{description}</AppText>
        </View>
        <RadioMark isChecked={isSelected} />
      </View>
      {soldProducts.length > 0 && (
        <>
          <Divider />
          <BadgeRow>
            {soldProducts.slice(0, MAX_PRODUCT_BADGE_COUNT).map(({ id, name }) => (
              <Badge key={id} label={name} />
            ))}
            {hiddenCount > 0 && <AppText variant="caption">{`+${hiddenCount} more`}</AppText>}
          </BadgeRow>
        </>
      )}
    </Card>
  );
}

export function AccountTypeStep({ form, draft }) {
  const firstName = getFirstName(form.getValues('customer.fullName')) || 'the customer';

  return (
    <>
      <AppText role="heading" variant="heading" style={styles.question}>
        {`Which account is ${firstName} opening?`}
      </AppText>
      <FormField form={form} name="accountType">
        {({ value, onChange }) => (
          <View role="radiogroup" aria-label="Account type" style={styles.cards}>
            {ACCOUNT_TYPES.map((accountType) => (
              <AccountTypeCard
                key={accountType}
                accountType={accountType}
                isSelected={accountType === value}
                onSelect={onChange}
              />
            ))}
          </View>
        )}
      </FormField>
      {draft.isNew && draft.leadId && (
        <Notice icon="corner-down-right" message={describeCarriedValues(draft)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  cards: { gap: SPACING.md },
  card: { borderWidth: 2, borderColor: COLORS.card },
  selectedCard: { borderColor: COLORS.link },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
