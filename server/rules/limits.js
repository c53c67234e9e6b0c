// Text lengths count Unicode code points.
export const NAME_MAX_LENGTH = 100;
export const EMAIL_MAX_LENGTH = 254;
export const ADDRESS_MAX_LENGTH = 300;
export const NOTES_MAX_LENGTH = 2000;
export const SEARCH_MAX_LENGTH = 100;
/** Applies to each text field of a draft, which is stored unvalidated. */
export const DRAFT_TEXT_MAX_LENGTH = 5000;

export const MOBILE_LENGTH = 10;
export const ID_NUMBER_MIN_LENGTH = 4;
export const ID_NUMBER_MAX_LENGTH = 20;
export const KIT_NUMBER_MIN_LENGTH = 4;
export const KIT_NUMBER_MAX_LENGTH = 32;
export const PASSWORD_MIN_LENGTH = 10;
export const PASSWORD_MAX_LENGTH = 128;

export const ADULT_AGE = 18;
export const MAX_AGE = 120;
export const DEPOSIT_MAX_INTEGER_DIGITS = 12;
export const PRODUCT_MAX_COUNT = 50;
