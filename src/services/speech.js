import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { baseLanguage } from "../utils/languages";

/** Queues `text`. A device with no voice for `language` uses its own. */
export function speak(text, language) {
  // Android reads the whole tag as a language code, and so finds no voice for "pt-BR".
  Speech.speak(text, { language: Platform.OS === "android" ? baseLanguage(language) : language });
}

export const stopSpeaking = () => Speech.stop();
