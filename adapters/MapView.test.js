import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import MapView from "./MapView";

const mockFitToCoordinates = jest.fn();

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    __esModule: true,
    PROVIDER_GOOGLE: "google",
    default: function NativeMapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ fitToCoordinates: mockFitToCoordinates }));
      return <View testID="map" {...props} />;
    },
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: (props) => <View testID="line" {...props} />,
  };
});

const marker = { id: "agent", lat: 51.5, lon: -0.1, initials: "RN" };

function renderMap({ platform = "android", hasKey = true, ...props } = {}) {
  jest.replaceProperty(Platform, "OS", platform);
  Constants.expoConfig.extra.hasGoogleMapsKey = { [platform]: hasKey };
  render(<MapView markers={[marker]} {...props} />);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ["android", true, "google"],
  ["ios", true, "google"],
  ["ios", false, undefined],
])("on %s with hasKey=%s uses the provider %s", (platform, hasKey, expectedProvider) => {
  renderMap({ platform, hasKey });

  expect(screen.getByTestId("map").props.provider).toBe(expectedProvider);
});

it("renders no native map on Android without a key", () => {
  renderMap({ hasKey: false });

  expect(screen.queryByTestId("map")).toBeNull();
});

it("passes markers and lines as coordinates, in order", () => {
  renderMap({ lines: [{ id: "trail", points: [{ lat: 51.4, lon: -0.2 }, marker] }] });

  expect(screen.getByTestId("marker").props.coordinate).toEqual({ latitude: 51.5, longitude: -0.1 });
  expect(screen.getByTestId("line").props.coordinates.map(({ latitude }) => latitude)).toEqual([51.4, 51.5]);
});

it("frames its content inside the padding once the map is ready", () => {
  renderMap({ padding: { bottom: 300 } });

  fireEvent(screen.getByTestId("map"), "mapReady");

  expect(mockFitToCoordinates.mock.calls[0][1].edgePadding.bottom).toBe(300);
});

it("keeps the provider's logo above the bottom inset", () => {
  renderMap({ bottomInset: 300 });

  fireEvent(screen.getByTestId("map"), "mapReady");

  expect(screen.getByTestId("map").props.mapPadding.bottom).toBe(300);
});

it("keeps the user's viewport when a marker moves", () => {
  renderMap();
  fireEvent(screen.getByTestId("map"), "mapReady");

  screen.rerender(<MapView markers={[{ ...marker, lat: 51.6 }]} />);

  expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
});
