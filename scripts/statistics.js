/** Returns the rounded median of the field `fieldName` of `samples`. */
function calculateMedian(samples, fieldName) {
  const values = samples.map((sample) => sample[fieldName]).sort((first, second) => first - second);
  return Math.round(values[Math.floor(values.length / 2)]);
}

module.exports = { calculateMedian };
