import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { FontDisplay, useFonts } from "expo-font";
import { Platform } from "react-native";

const display = FontDisplay.SWAP;

/** Loads the fonts, and says whether text can be drawn. A browser swaps them in later. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    PlexSans: { uri: IBMPlexSans_400Regular, display },
    PlexSansSemiBold: { uri: IBMPlexSans_600SemiBold, display },
    PlexMono: { uri: IBMPlexMono_500Medium, display },
  });
  return loaded || error !== null || Platform.OS === "web";
}
