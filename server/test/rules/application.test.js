import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createDraftValuesFromLead,
  createEmptyDraftValues,
  createEmptyNominee,
  findFirstInvalidStep,
  partitionProducts,
  pickDraftValues,
  STEPS,
  validateApplication,
  validateStep,
} from '@swagat/rules';
import fc from 'fast-check';
import { createApplicationValues } from '../../dev/factories/application-values.js';
import { SAMPLE_PRODUCTS } from '../../dev/products.js';
import { assertProperty } from '../support/properties.js';

const context = { today: '2027-01-11', products: SAMPLE_PRODUCTS };

function validateValues(overrides) {
  return validateApplication(createApplicationValues(overrides), context);
}

for (const [step, expectedFields] of [
  [STEPS.accountType, ['accountType']],
  [
    STEPS.leadDetails,
    ['fullName', 'dob', 'mobile', 'address', 'idType', 'idNumber'].map(
      (name) => `customer.${name}`,
    ),
  ],
  [STEPS.products, ['products']],
  [STEPS.qualification, ['occupation', 'incomeBand', 'initialDeposit']],
]) {
  test(`step ${step} requires ${expectedFields.join(', ')}`, () => {
    const { errors } = validateStep(step, createEmptyDraftValues(), context);
    assert.deepEqual(
      errors,
      Object.fromEntries(expectedFields.map((field) => [field, 'required'])),
    );
  });
}

test('a complete application has no invalid step', () => {
  assert.equal(findFirstInvalidStep(createApplicationValues(), context), null);
});

test('Review reports the errors of every step', () => {
  const values = createApplicationValues({ customer: { mobile: '' }, occupation: '' });
  const { errors } = validateStep(STEPS.review, values, context);
  assert.deepEqual(Object.keys(errors), ['customer.mobile', 'occupation']);
});

test('a change of account type can invalidate the products step', () => {
  const values = createApplicationValues({ accountType: 'current', products: ['personal_loan'] });
  assert.equal(findFirstInvalidStep(values, context), STEPS.products);
});

test('a Current account requires a business name', () => {
  const { errors } = validateValues({ accountType: 'current', businessName: ' ' });
  assert.deepEqual(errors, { businessName: 'required' });
});

test('the preferred product must be one of the chosen ones', () => {
  const { errors } = validateValues({ preferredProduct: 'fixed_deposit' });
  assert.deepEqual(errors, { preferredProduct: 'preferred_product_not_chosen' });
});

test('an untouched nominee form means no nominee', () => {
  const { values, errors } = validateValues({ nominee: createEmptyNominee() });
  assert.deepEqual([values.nominee, errors], [null, {}]);
});

test('one nominee field makes the other two required', () => {
  const { errors } = validateValues({ nominee: { name: 'Vikram' } });
  assert.deepEqual(errors, { 'nominee.relation': 'required', 'nominee.dob': 'required' });
});

for (const [dob, expectedGuardian] of [
  ['12/01/2009', 'Vikram'],
  ['11/01/2009', null],
]) {
  test(`a nominee born on ${dob} has the guardian ${expectedGuardian}`, () => {
    const nominee = { name: 'Tara', relation: 'Child', dob, guardianName: 'Vikram' };
    assert.equal(validateValues({ nominee }).values.nominee.guardianName, expectedGuardian);
  });
}

test('products are split by account type, without duplicates', () => {
  const productIds = ['debit_card', 'business_loan', 'debit_card', 'unknown'];
  assert.deepEqual(partitionProducts(productIds, 'savings', SAMPLE_PRODUCTS), {
    includedIds: ['debit_card'],
    excludedIds: ['business_loan', 'unknown'],
  });
});

test('the submitted products are sold with the type, and include the preferred one', () => {
  const productIds = fc.subarray(SAMPLE_PRODUCTS.map(({ id }) => id));
  assertProperty(
    [productIds, fc.nat(5), fc.constantFrom('savings', 'current')],
    (products, index, accountType) => {
      const { values } = validateValues({
        accountType,
        products,
        preferredProduct: products[index],
      });
      const soldIds = SAMPLE_PRODUCTS.filter(({ accountTypes }) =>
        accountTypes.includes(accountType),
      ).map(({ id }) => id);
      assert.deepEqual(
        values.products ?? [],
        products.filter((id) => soldIds.includes(id)),
      );
      assert.ok(
        values.preferredProduct === null || values.products.includes(values.preferredProduct),
      );
    },
  );
});

test("conversion carries the lead's name, mobile, e-mail, products and notes", () => {
  const customer = { fullName: 'Kavya', mobile: '9000012345', email: 'kavya@example.com' };
  const lead = { ...customer, productInterest: ['debit_card'], notes: 'After 5 pm' };
  const defaults = createEmptyDraftValues();
  assert.deepEqual(createDraftValuesFromLead(lead), {
    ...defaults,
    customer: { ...defaults.customer, ...customer },
    products: ['debit_card'],
    notes: 'After 5 pm',
  });
});

test('pickDraftValues drops other fields and replaces null text', () => {
  const source = { id: 'a', version: 3, notes: null, customer: { idNumberLast4: '1234' } };
  assert.deepEqual(pickDraftValues(source), createEmptyDraftValues());
});
