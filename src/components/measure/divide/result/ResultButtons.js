import { useMemo, useState } from "react";
import { useTranslation } from "../../../../state/app/languageStore";
import { namedPieces } from "../../../../state/divide/division";
import Button from "../../../common/Button";
import RoundButton from "../../../common/RoundButton";
import ShareModal from "../../../files/share/ShareModal";
import { useCanvasMapType } from "../../canvas/useCanvasMapType";
import { useReopened } from "../../useReopened";
import { pieceColor } from "../pieceColor";
import ResultModal from "./ResultModal";

const JOINS = { merge: " + ", subtract: " − " };

/** Shares the pieces, or lists them to be stored. A typed name lasts as long as the tool, also through the Paywall. */
export default function ResultButtons({ division: { tool, others = [] }, result: { source, pieces } }) {
  const { t } = useTranslation();
  const reopened = useReopened();
  const mapType = useCanvasMapType();
  const [open, setOpen] = useState(null);
  const [typedName, setTypedName] = useState(null);
  const sourceName = reopened?.name ?? t(`units.kind.${source.kind}`);
  const usualName = [sourceName, ...others.map((other) => other.name)].join(JOINS[tool]);
  const name = typedName?.trim() || usualName;
  const named = useMemo(() => namedPieces(pieces, name), [pieces, name]);
  const shared = useMemo(
    () => named.map((piece, index) => ({ ...piece, id: `piece ${index}`, color: pieceColor(piece) })),
    [named],
  );
  const close = () => setOpen(null);

  return (
    <>
      <RoundButton
        icon="share-outline"
        label={t("saved.share")}
        isDisabled={pieces.length === 0}
        onPress={() => setOpen("share")}
      />
      <Button
        title={t("divide.result")}
        mostTextScale={1.2}
        className="ml-1 flex-1 px-1"
        isDisabled={pieces.length === 0}
        onPress={() => setOpen("result")}
      />
      <ShareModal isVisible={open === "share"} measurements={shared} mapType={mapType} onDismiss={close} />
      {open === "result" && (
        <ResultModal
          pieces={named}
          originals={[reopened, ...(tool === "merge" ? others : [])].filter(Boolean)}
          nameField={{ value: typedName ?? usualName, placeholder: usualName, onChangeText: setTypedName }}
          onDismiss={close}
        />
      )}
    </>
  );
}
