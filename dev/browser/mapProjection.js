import { calculateMapBounds, DEFAULT_MAP_PADDING, KM_PER_LATITUDE_DEGREE } from "../../utils/mapBounds";

/** Returns an equirectangular projection that fits `framedPoints` and `circle` into `size`, inside `padding`. */
export function createProjection({ framedPoints, circle }, size, padding) {
  const { top, right, bottom, left } = { ...DEFAULT_MAP_PADDING, ...padding };
  const { southWest, northEast } = calculateMapBounds(framedPoints, circle);
  const center = { lat: (southWest.lat + northEast.lat) / 2, lon: (southWest.lon + northEast.lon) / 2 };
  const kmPerLongitudeDegree = KM_PER_LATITUDE_DEGREE * Math.cos((center.lat * Math.PI) / 180);
  const width = Math.max(1, size.width - left - right);
  const height = Math.max(1, size.height - top - bottom);
  const pixelsPerKm = Math.min(
    width / ((northEast.lon - southWest.lon) * kmPerLongitudeDegree),
    height / ((northEast.lat - southWest.lat) * KM_PER_LATITUDE_DEGREE),
  );
  const origin = { x: left + width / 2, y: top + height / 2 };

  return {
    pixelsPerKm,
    projectPosition: ({ lat, lon }) => ({
      x: origin.x + (lon - center.lon) * kmPerLongitudeDegree * pixelsPerKm,
      y: origin.y - (lat - center.lat) * KM_PER_LATITUDE_DEGREE * pixelsPerKm,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: center.lat - (y - origin.y) / pixelsPerKm / KM_PER_LATITUDE_DEGREE,
      lon: center.lon + (x - origin.x) / pixelsPerKm / kmPerLongitudeDegree,
    }),
  };
}
