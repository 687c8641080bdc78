import { KM_PER_LATITUDE_DEGREE } from "./mapBounds";

/** Returns the equirectangular distance between two `{lat, lon}`, which is accurate across a delivery area. */
export function calculateDistanceKm(origin, destination) {
  const longitudeScale = Math.cos(((origin.lat + destination.lat) / 2) * (Math.PI / 180));
  return (
    Math.hypot(destination.lat - origin.lat, (destination.lon - origin.lon) * longitudeScale) * KM_PER_LATITUDE_DEGREE
  );
}
