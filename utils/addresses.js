/** Adds the name of `place` to a typed street `line` that lacks it, so that the text alone can be navigated to. */
export function appendLocality(line, place) {
  const [localityName] = place.label.split(", ");
  return line.toLowerCase().includes(localityName.toLowerCase()) ? line.trim() : `${line.trim()}, ${localityName}`;
}
