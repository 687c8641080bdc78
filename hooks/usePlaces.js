import { keepPreviousData, useMutation } from "@tanstack/react-query";
import { getCalendars } from "expo-localization";
import * as Location from "expo-location";

import { useApiList } from "./useApi";
import { api } from "../api/client";

export const MIN_PLACE_QUERY_LENGTH = 2;

/** Results near `nearPosition`, or else in the phone's time zone, come first. */
export function usePlaceSearch(searchText, nearPosition) {
  const bias = nearPosition
    ? { lat: nearPosition.lat, lon: nearPosition.lon }
    : { timeZone: getCalendars()[0].timeZone ?? undefined };
  return useApiList(
    "searchPlaces",
    { q: searchText, ...bias },
    { enabled: searchText.length >= MIN_PLACE_QUERY_LENGTH, placeholderData: keepPreviousData, staleTime: Infinity },
  );
}

/** A mutation that resolves to the phone's position, with the details of the nearest place if there is one. */
export function useLocateDevice() {
  return useMutation({
    mutationFn: async () => {
      const { granted, status } = await Location.requestForegroundPermissionsAsync();
      if (!granted) throw new Error(`foreground location permission has status=${status}`);
      const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
      const position = { lat: coords.latitude, lon: coords.longitude };
      return { ...(await api.findNearestPlace(position)).data, ...position };
    },
  });
}
