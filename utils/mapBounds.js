export const KM_PER_LATITUDE_DEGREE = 111.2;
export const DEFAULT_MAP_PADDING = { top: 36, right: 44, bottom: 36, left: 44 };
const MARKER_MARGIN_KM = 0.15;

function listCorners({ lat, lon }, radiusKm) {
  const latOffset = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lonOffset = latOffset / Math.cos((lat * Math.PI) / 180);
  return [
    { lat: lat - latOffset, lon: lon - lonOffset },
    { lat: lat + latOffset, lon: lon + lonOffset },
  ];
}

/** Returns the corners of the smallest box around `markers` and `circle`. */
export function calculateMapBounds(markers, circle) {
  const corners = markers.flatMap((marker) => listCorners(marker, MARKER_MARGIN_KM));
  if (circle) corners.push(...listCorners(circle, circle.radiusKm));
  const latitudes = corners.map((corner) => corner.lat);
  const longitudes = corners.map((corner) => corner.lon);
  return {
    southWest: { lat: Math.min(...latitudes), lon: Math.min(...longitudes) },
    northEast: { lat: Math.max(...latitudes), lon: Math.max(...longitudes) },
  };
}
