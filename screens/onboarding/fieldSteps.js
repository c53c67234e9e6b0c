import { STEPS } from '@swagat/rules';

const STEP_BY_FIELD = {
  accountType: STEPS.accountType,
  customer: STEPS.leadDetails,
  products: STEPS.products,
  preferredProduct: STEPS.products,
  nominee: STEPS.products,
  notes: STEPS.products,
};

/** Returns the step that has the field at `path`, such as `customer.mobile`. */
export function getStepOfPath(path) {
  return STEP_BY_FIELD[path.split('.')[0]] ?? STEPS.qualification;
}
