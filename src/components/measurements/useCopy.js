import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { copyText } from "../../services/device/clipboard";
import { useTranslation } from "../../state/app/languageStore";
import { MOTION } from "../../theme/tokens";

/** Gives `[copy, outcome]`, where `outcome` is { isCopied, text } for a moment after `copy(text, summary?)`. */
export function useCopy() {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (!outcome) return undefined;
    AccessibilityInfo.announceForAccessibility(outcome.text);
    const timer = setTimeout(() => setOutcome(null), MOTION.noticeMs);
    return () => clearTimeout(timer);
  }, [outcome]);

  async function copy(text, value = text) {
    const isCopied = await copyText(text);
    setOutcome({ isCopied, text: isCopied ? t("saved.details.copied", { value }) : t("saved.details.notCopied") });
  }

  return [copy, outcome];
}
