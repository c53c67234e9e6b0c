import { ACCOUNT_STATUSES } from '@swagat/rules';

import { ChipRow, FilterChip, RemovableChip } from '../../components';
import {
  ACCOUNT_STATUS_LABELS,
  ACCOUNT_TYPE_LABELS,
  createOptions,
  getPeriodText,
  PRODUCT_CATEGORY_LABELS,
} from '../../constants/labels';
import { useProductsQuery } from '../../queries/products';
import { AgentFilterChip } from '../common/ScopeControls';

const TYPE_OPTIONS = createOptions(ACCOUNT_TYPE_LABELS);
const STATUS_OPTIONS = createOptions(ACCOUNT_STATUS_LABELS, ACCOUNT_STATUSES);
const PERIOD_FILTER_VERBS = { submittedIn: 'Created', activatedIn: 'Activated' };

function createProductOption({ id, name, category }) {
  const { icon, tone } = PRODUCT_CATEGORY_LABELS[category];
  return { value: id, label: name, icon, tone };
}

/** @param props.filters The filters of the list in view. Drafts have no `status` and no period. */
export function AccountFilterChips({ filters, onChange }) {
  const { products } = useProductsQuery();

  return (
    <ChipRow isScrollable>
      {Object.entries(PERIOD_FILTER_VERBS)
        .filter(([name]) => filters[name])
        .map(([name, verb]) => (
          <RemovableChip
            key={name}
            label={`${verb} ${getPeriodText(filters[name])}`}
            onRemove={() => onChange({ [name]: null })}
          />
        ))}
      <AgentFilterChip />
      <FilterChip
        label="Type"
        allLabel="All types"
        options={TYPE_OPTIONS}
        value={filters.accountType}
        onChange={(accountType) => onChange({ accountType })}
      />
      <FilterChip
        label="Product"
        allLabel="All products"
        options={products.map(createProductOption)}
        value={filters.productId}
        onChange={(productId) => onChange({ productId })}
      />
      {'status' in filters && (
        <FilterChip
          label="Status"
          allLabel="All statuses"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
      )}
    </ChipRow>
  );
}
