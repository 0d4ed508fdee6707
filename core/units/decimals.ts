/** Rounds for display and drops trailing zeros: 2.50 reads "2.5". */
export const trimDecimals = (value: number, places: number): string =>
  String(Number(value.toFixed(places)));
