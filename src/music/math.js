/** Remainder with the sign of `divisor`, unlike `%`. */
export function getModulo(dividend, divisor) {
  return ((dividend % divisor) + divisor) % divisor;
}

/** Limits `value` to the range from `minimum` to `maximum`. */
export function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}
