import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { baseLanguage } from "../../utils/languages";

/** Queues `text`. A device with no voice for `language` uses its own. */
export function speak(text, language) {
  Speech.speak(text, {
    // Android reads the whole tag as a language code, and so finds no voice for "pt-BR".
    language: Platform.OS === "android" ? baseLanguage(language) : language,
    // On iOS the app's own audio session would stop the driver's music. The system's only lowers it.
    useApplicationAudioSession: false,
  });
}

export const stopSpeaking = () => Speech.stop();
