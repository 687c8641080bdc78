import Constants from "expo-constants";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";

import Illustration from "../components/Illustration";
import MapPin from "../components/MapPin";
import { usePalette } from "../state/store";
import { layout } from "../theme";
import { calculateMapBounds, DEFAULT_MAP_PADDING } from "../utils/mapBounds";

const convertToCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });
const readEventPosition = ({ nativeEvent }) => ({
  lat: nativeEvent.coordinate.latitude,
  lon: nativeEvent.coordinate.longitude,
});

/**
 * A map that frames its content at first, and again whenever `fitKey` changes.
 *
 * @param {object} props
 * @param {{id: string, lat: number, lon: number, onPress?: Function}[]} props.markers each also has `MapPin` props
 * @param {{lat: number, lon: number}[]} [props.framedPoints] what to frame instead of every marker
 * @param {number} [props.bottomInset] the height that a sheet covers; the provider's logo stays above it
 * @param {() => void} [props.onPan] called when the user moves the map
 * @param {{id: string, points: {lat: number, lon: number}[], dotted?: boolean}[]} [props.lines]
 * @param {{lat: number, lon: number, radiusKm: number}} [props.circle]
 * @param {(position: {lat: number, lon: number}) => void} [props.onSelectPosition] called on a tap or a marker drag
 */
export default function MapView({
  markers,
  framedPoints = markers,
  lines = [],
  circle,
  fitKey,
  padding,
  bottomInset = 0,
  interactive = true,
  onPan,
  onSelectPosition,
  accessibilityLabel,
  style,
}) {
  const palette = usePalette();
  const mapRef = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const hasGoogleMapsKey = Constants.expoConfig.extra.hasGoogleMapsKey[Platform.OS];

  const fitContent = useEffectEvent(() => {
    const { southWest, northEast } = calculateMapBounds(framedPoints, circle);
    mapRef.current.fitToCoordinates([southWest, northEast].map(convertToCoordinate), {
      edgePadding: { ...DEFAULT_MAP_PADDING, ...padding },
      animated: false,
    });
  });

  useEffect(() => {
    if (isMapReady) fitContent();
  }, [isMapReady, fitKey]);

  // Android's map view crashes without an API key. iOS falls back to Apple Maps.
  if (Platform.OS === "android" && !hasGoogleMapsKey) {
    return (
      <View style={[layout.center, { backgroundColor: palette.primaryTint }, style]}>
        <Illustration name="map" />
      </View>
    );
  }

  return (
    <View style={[styles.frame, !interactive && styles.inert, style]}>
      <NativeMapView
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        provider={hasGoogleMapsKey ? PROVIDER_GOOGLE : undefined}
        onMapReady={() => setIsMapReady(true)}
        onPress={(event) => onSelectPosition?.(readEventPosition(event))}
        onPanDrag={onPan}
        // Android applies the padding to a map object that exists only once it is ready.
        mapPadding={isMapReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {circle && (
          <Circle
            center={convertToCoordinate(circle)}
            radius={circle.radiusKm * 1000}
            strokeColor={palette.primary}
            fillColor={`${palette.primary}1F`}
          />
        )}
        {lines.map((line) => (
          <Polyline
            key={line.id}
            coordinates={line.points.map(convertToCoordinate)}
            strokeColor={line.dotted ? palette.primary : `${palette.primary}73`}
            strokeWidth={4}
            lineDashPattern={line.dotted ? [2, 10] : undefined}
          />
        ))}
        {markers.map(({ id, lat, lon, onPress, ...pin }) => (
          <Marker
            key={id}
            coordinate={convertToCoordinate({ lat, lon })}
            anchor={{ x: 0.5, y: 0.5 }}
            accessibilityLabel={pin.label}
            draggable={Boolean(onSelectPosition)}
            onDragEnd={(event) => onSelectPosition(readEventPosition(event))}
            onPress={onPress}
          >
            <MapPin {...pin} />
          </Marker>
        ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  inert: { pointerEvents: "none" },
});
