import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { examineAddress } from "../../../services/webcams/ownWebcam";
import { useTranslation } from "../../../state/app/languageStore";
import { saveOwnWebcam } from "../../../state/webcams/ownWebcamsStore";
import { readPosition } from "../../../utils/geo/position/readPosition";
import { fitName } from "../../../utils/measurements/names";
import { mediaByEnding, tidyAddress } from "../../../utils/webcams/ownWebcam";

export const positionText = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** The texts and errors of the form for a stored `record`, or for `{}`. `save()` tries the address first. */
export function useOwnCameraForm(record, onSaved) {
  const { t, language } = useTranslation();
  const initial = { url: record.url ?? "", name: record.name ?? "", position: record.id ? positionText(record) : "" };
  const [texts, setTexts] = useState(initial);
  const [errors, setErrors] = useState({});
  // A camera that is switched off, or on another network, may still be worth keeping.
  const [silentUrl, setSilentUrl] = useState(null);
  const url = tidyAddress(texts.url);

  async function examine() {
    if (url === record.url) return record;
    if (url === silentUrl) return { media: mediaByEnding(url) };
    const found = await examineAddress(url);
    if (found.problem === "unreachable" && mediaByEnding(url)) setSilentUrl(url);
    return found;
  }

  const { mutate, isPending, isError } = useMutation({
    networkMode: "always",
    gcTime: 0,
    async mutationFn() {
      const name = fitName(texts.name);
      const { point, problem: positionProblem, choices } = readPosition(texts.position, language);
      const { media, problem, status } = await examine();
      setErrors({
        url: problem && t(`webcams.own.problem.${problem}`, { status }),
        name: !name && t("saved.form.empty"),
        position: !point && t(`position.${positionProblem}`),
        choices,
      });
      return !problem && name && point && saveOwnWebcam({ ...record, ...point, name, url, media });
    },
    onSuccess: (saved) => saved && onSaved(),
  });

  const field = (name) => ({
    value: texts[name],
    error: errors[name],
    onChangeText(text) {
      setTexts((before) => ({ ...before, [name]: text }));
      setErrors((before) => ({ ...before, [name]: undefined, choices: undefined }));
    },
  });
  const isChanged = Object.keys(texts).some((name) => texts[name] !== initial[name]);
  return {
    field,
    choices: errors.choices,
    isChanged,
    isSilent: url === silentUrl,
    isSaving: isPending,
    hasWriteFailed: isError,
    save: () => mutate(),
  };
}
