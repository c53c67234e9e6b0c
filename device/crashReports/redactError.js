const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
// `version_conflict`, `ERR_NETWORK` or `ECONNABORTED`. No digits, so never a number.
const ERROR_CODE_PATTERN = /^([a-z]+(_[a-z]+)+|E[A-Z_]+)$/;
const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;

/**
 * Returns a copy of `thrownValue` that holds only its class name, error code and stack frames.
 * A message can quote anything that an agent typed, and no pattern recognizes a name or an
 * address, so messages, causes and all other properties are dropped.
 */
export function redactError(thrownValue) {
  if (!(thrownValue instanceof Error)) return new Error(`Thrown ${typeof thrownValue}`);

  const { name, code, message, stack = '' } = thrownValue;
  const safeName = ERROR_NAME_PATTERN.test(name) ? name : 'Error';
  const error = new Error(ERROR_CODE_PATTERN.test(code ?? '') ? `${safeName} ${code}` : safeName);
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  error.stack = [`Error: ${error.message}`, ...frames].join('\n');
  return error;
}
