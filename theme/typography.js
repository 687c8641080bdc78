import { LeagueSpartan_700Bold } from "@expo-google-fonts/league-spartan/700Bold";
import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_500Medium } from "@expo-google-fonts/poppins/500Medium";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { StyleSheet } from "react-native";

export const fontFiles = { LeagueSpartan_700Bold, Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold };

export const fonts = {
  heading: "LeagueSpartan_700Bold",
  regular: "Poppins_400Regular",
  medium: "Poppins_500Medium",
  semiBold: "Poppins_600SemiBold",
};

// League Spartan sits high in its line box; the top padding centres it.
const headingFont = { fontFamily: fonts.heading, paddingTop: 3 };

export const typography = StyleSheet.create({
  display: { ...headingFont, fontSize: 34, lineHeight: 36 },
  metric: { ...headingFont, fontSize: 28, lineHeight: 30 },
  title: { ...headingFont, fontSize: 22, lineHeight: 24 },
  heading: { ...headingFont, fontSize: 19, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  input: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
});
