import { useState } from "react";
import { StyleSheet, View } from "react-native";

import MapBackdrop from "./MapBackdrop";
import { createProjection } from "./mapProjection";
import MapPin, { MAP_PIN_SIZE } from "../../components/MapPin";
import { usePalette } from "../../state/store";

function MapShapes({ projection, lines, circle }) {
  const { primary } = usePalette();
  const center = circle && projection.projectPosition(circle);

  return (
    <g stroke={primary} strokeLinecap="round" strokeLinejoin="round">
      {circle && (
        <circle
          cx={center.x}
          cy={center.y}
          r={circle.radiusKm * projection.pixelsPerKm}
          fill={primary}
          fillOpacity={0.12}
        />
      )}
      {lines.map(({ id, points, dotted }) => (
        <polyline
          key={id}
          data-testid={`map-line-${id}`}
          points={points
            .map(projection.projectPosition)
            .map(({ x, y }) => `${x},${y}`)
            .join(" ")}
          fill="none"
          strokeWidth={4}
          strokeOpacity={dotted ? 1 : 0.45}
          strokeDasharray={dotted ? "1 9" : undefined}
        />
      ))}
    </g>
  );
}

/** Stands in for `adapters/MapView`, with the same props. It cannot be panned or zoomed. */
export default function MapView({
  markers,
  framedPoints = markers,
  lines = [],
  circle,
  fitKey,
  padding,
  bottomInset = 0,
  onSelectPosition,
  accessibilityLabel,
  style,
}) {
  const [size, setSize] = useState(null);
  const [framedContent, setFramedContent] = useState({ fitKey, framedPoints, circle });
  if (framedContent.fitKey !== fitKey) setFramedContent({ fitKey, framedPoints, circle });
  const projection = size && createProjection(framedContent, { ...size, height: size.height - bottomInset }, padding);

  function selectClickedPosition({ clientX, clientY, currentTarget }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    onSelectPosition?.(projection.unprojectPoint({ x: clientX - left, y: clientY - top }));
  }

  return (
    <View
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
      style={[styles.frame, style]}
    >
      {projection && (
        <>
          <svg
            role="img"
            aria-label={accessibilityLabel}
            width={size.width}
            height={size.height}
            onClick={selectClickedPosition}
            style={{ position: "absolute" }}
          >
            <MapBackdrop {...size} />
            <MapShapes projection={projection} lines={lines} circle={circle} />
          </svg>
          {markers.map(({ id, lat, lon, onPress, ...pin }) => {
            const { x, y } = projection.projectPosition({ lat, lon });
            return (
              <View key={id} onClick={onPress} style={[styles.marker, !onPress && styles.inert, { left: x, top: y }]}>
                <MapPin {...pin} />
              </View>
            );
          })}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  marker: {
    position: "absolute",
    margin: -MAP_PIN_SIZE / 2,
    cursor: "pointer",
    transitionProperty: "left, top",
    transitionDuration: "400ms",
  },
  inert: { pointerEvents: "none" },
});
