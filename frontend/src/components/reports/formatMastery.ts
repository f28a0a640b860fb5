/** `32% mastery`. It rounds down, so that a weak topic never reads as 50%. */
export function formatMastery(mastery: number): string {
  // Rounding to 6 decimals first keeps 0.29 × 100 = 28.999… from becoming 28.
  return `${Math.floor(Number((mastery * 100).toFixed(6)))}% mastery`;
}
