// The account application: the values that the wizard collects and a draft stores as typed.
// `context` is `{ today, products }`: the bank's current date and the product catalogue.
import { getAge } from './calendar.js';
import { ACCOUNT_TYPES, ID_TYPES, INCOME_BANDS } from './enums.js';
import {
  combineResults,
  hasErrors,
  parseAddress,
  parseAdultBirthDate,
  parseBirthDate,
  parseChoice,
  parseDeposit,
  parseEmail,
  parseMobile,
  parseName,
  parseNotes,
  parseOptional,
} from './fields.js';
import { parseIdNumber } from './identifiers.js';
import { ADULT_AGE } from './limits.js';
import { isBlank } from './text.js';

export const STEPS = { accountType: 1, leadDetails: 2, products: 3, qualification: 4, review: 5 };
const INPUT_STEPS = [STEPS.accountType, STEPS.leadDetails, STEPS.products, STEPS.qualification];

export function createEmptyNominee() {
  return { name: '', relation: '', dob: '', guardianName: '' };
}

export function createEmptyDraftValues() {
  return {
    accountType: null,
    customer: {
      fullName: '',
      dob: '',
      mobile: '',
      email: '',
      address: '',
      idType: null,
      idNumber: '',
    },
    products: [],
    preferredProduct: null,
    nominee: null,
    notes: '',
    occupation: '',
    incomeBand: null,
    initialDeposit: '',
    businessName: '',
    businessType: '',
  };
}

function pickWithDefaults(source, defaults) {
  return Object.fromEntries(
    Object.entries(defaults).map(([field, defaultValue]) => [
      field,
      source?.[field] ?? defaultValue,
    ]),
  );
}

/** Returns exactly the application fields of `source`, with defaults for the missing ones. */
export function pickDraftValues(source) {
  const defaults = createEmptyDraftValues();
  return {
    ...pickWithDefaults(source, defaults),
    customer: pickWithDefaults(source.customer, defaults.customer),
    nominee: source.nominee ? pickWithDefaults(source.nominee, createEmptyNominee()) : null,
  };
}

export function createDraftValuesFromLead({ fullName, mobile, email, productInterest, notes }) {
  return pickDraftValues({
    customer: { fullName, mobile, email },
    products: productInterest,
    notes,
  });
}

/** Splits the chosen product ids into those sold with `accountType` and those that it excludes. */
export function partitionProducts(productIds, accountType, products) {
  const isSold = (productId) =>
    products.some(({ id, accountTypes }) => id === productId && accountTypes.includes(accountType));
  const uniqueIds = [...new Set(productIds)];
  return {
    includedIds: uniqueIds.filter(isSold),
    excludedIds: uniqueIds.filter((id) => !isSold(id)),
  };
}

/** @param {string} dobText A birth date as typed. False while it is not a valid birth date. */
export function isMinor(dobText, today) {
  const { value: birthDate } = parseBirthDate(dobText, today);
  return Boolean(birthDate) && getAge(birthDate, today) < ADULT_AGE;
}

export function validateCustomer(customer, { today }) {
  return combineResults({
    fullName: parseName(customer.fullName),
    dob: parseAdultBirthDate(customer.dob, today),
    mobile: parseMobile(customer.mobile),
    email: parseOptional(parseEmail, customer.email),
    address: parseAddress(customer.address),
    idType: parseChoice(customer.idType, ID_TYPES),
    idNumber: parseIdNumber(customer.idNumber),
  });
}

function validateNominee(nominee, today) {
  if (!nominee || [nominee.name, nominee.relation, nominee.dob].every(isBlank)) {
    return { value: null };
  }
  return combineResults({
    name: parseName(nominee.name),
    relation: parseName(nominee.relation),
    dob: parseBirthDate(nominee.dob, today),
    guardianName: isMinor(nominee.dob, today)
      ? parseOptional(parseName, nominee.guardianName)
      : { value: null },
  });
}

function parsePreferredProduct({ preferredProduct, products }, includedIds) {
  if (preferredProduct && !products.includes(preferredProduct)) {
    return { error: 'preferred_product_not_chosen' };
  }
  return { value: includedIds.includes(preferredProduct) ? preferredProduct : null };
}

function validateAccountTypeStep(draft) {
  return combineResults({ accountType: parseChoice(draft.accountType, ACCOUNT_TYPES) });
}

function validateLeadDetailsStep(draft, context) {
  return combineResults({ customer: validateCustomer(draft.customer, context) });
}

function validateProductsStep(draft, { today, products }) {
  const { includedIds } = partitionProducts(draft.products, draft.accountType, products);
  return combineResults({
    products: includedIds.length > 0 ? { value: includedIds } : { error: 'required' },
    preferredProduct: parsePreferredProduct(draft, includedIds),
    nominee: validateNominee(draft.nominee, today),
    notes: parseOptional(parseNotes, draft.notes, ''),
  });
}

function validateQualificationStep(draft) {
  const isCurrent = draft.accountType === 'current';
  return combineResults({
    occupation: parseName(draft.occupation),
    incomeBand: parseChoice(draft.incomeBand, INCOME_BANDS),
    initialDeposit: parseDeposit(draft.initialDeposit),
    businessName: isCurrent ? parseName(draft.businessName) : { value: null },
    businessType: isCurrent ? parseOptional(parseName, draft.businessType) : { value: null },
  });
}

const STEP_VALIDATORS = {
  [STEPS.accountType]: validateAccountTypeStep,
  [STEPS.leadDetails]: validateLeadDetailsStep,
  [STEPS.products]: validateProductsStep,
  [STEPS.qualification]: validateQualificationStep,
  [STEPS.review]: validateApplication,
};

/** Returns `{ values, errors }` for the fields of `step`. Review covers every field. */
export function validateStep(step, draft, context) {
  return STEP_VALIDATORS[step](draft, context);
}

/** Returns `{ values, errors }`, where `values` are the fields of the account to create. */
export function validateApplication(draft, context) {
  const results = INPUT_STEPS.map((step) => validateStep(step, draft, context));
  return {
    values: Object.assign({}, ...results.map(({ values }) => values)),
    errors: Object.assign({}, ...results.map(({ errors }) => errors)),
  };
}

/**
 * As `validateApplication`, but refuses a draft whose products are not those that the customer
 * reviewed. That happens when the catalogue changes after a phone has stored it.
 * @param {string[]} [reviewedProductIds]
 */
export function validateSubmission(draft, reviewedProductIds, context) {
  const { values, errors } = validateApplication(draft, context);
  const serializeIds = (productIds = []) => [...productIds].sort().join();
  const isAsReviewed =
    !reviewedProductIds || serializeIds(reviewedProductIds) === serializeIds(values.products);
  return { values, errors: isAsReviewed ? errors : { ...errors, products: 'products_changed' } };
}

/** Returns the first step that has an error, or null. */
export function findFirstInvalidStep(draft, context) {
  return INPUT_STEPS.find((step) => hasErrors(validateStep(step, draft, context).errors)) ?? null;
}
