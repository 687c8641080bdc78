import { Dimensions, StyleSheet, Text, TextInput } from "react-native";
import { create } from "zustand";

const useFontScale = create(() => 1);

function scaleFontProps(props, fontScale) {
  if (fontScale === 1 || props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

const applyFontScale = (dimensions) => Object.assign(dimensions, { fontScale: useFontScale.getState() });

/** Makes text, inputs and `useWindowDimensions` follow `setFontScale`. react-native-web has no font scale. */
export function installFontScale() {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      return render(scaleFontProps(props, useFontScale()), ref);
    };
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => applyFontScale(getDimensions(name));
  Dimensions.addEventListener("change", (dimensions) => applyFontScale(dimensions.window));
}

/** Changes the text size, as a phone's accessibility setting does. 2 is 200%. */
export function setFontScale(fontScale) {
  useFontScale.setState(fontScale);
  window.visualViewport.dispatchEvent(new Event("resize"));
}
