import { memo, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { requestLocation, useLocationStore, useLocationUpdates } from "../../state/gps/locationStore";
import { postNotice } from "../../state/app/noticeStore";
import { COLORS } from "../../theme/tokens";
import Button from "../common/Button";
import CardModal from "../common/dialogs/CardModal";
import LocationNeeded from "../common/messages/LocationNeeded";
import RoundButton from "../common/RoundButton";

const GIVE_UP_MS = 15_000;

/** Asks for location if need be, waits for a fix, and hands it to `onLocate`. It is round without a `title`. */
export default memo(function LocateButton({ title, onLocate }) {
  const { t } = useTranslation();
  const [isWaiting, setIsWaiting] = useState(false);
  const [isRefused, setIsRefused] = useState(false);
  const isGranted = useLocationStore((state) => state.permission === "granted");
  useLocationUpdates(isWaiting);

  const finish = useEffectEvent((fix) => {
    setIsWaiting(false);
    if (fix) onLocate(fix);
    else postNotice(t("map.noFix"));
  });

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => finish(null), GIVE_UP_MS);
    const stop = useLocationStore.subscribe(({ fix }, before) => fix && fix !== before.fix && finish(fix));
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [isWaiting]);

  async function handlePress() {
    if (!isGranted && (await requestLocation()) !== "granted") return setIsRefused(true);
    const { fix } = useLocationStore.getState();
    if (fix) onLocate(fix);
    else setIsWaiting(true);
  }

  return (
    <>
      {title ? (
        <Button
          title={title}
          icon="navigate"
          tone="neutral"
          className="grow"
          isBusy={isWaiting}
          onPress={handlePress}
        />
      ) : (
        <RoundButton
          look="glass"
          icon={isWaiting ? "ellipsis-horizontal" : isGranted ? "navigate" : "navigate-outline"}
          color={COLORS.action}
          label={t("map.locate")}
          aria-busy={isWaiting}
          onPress={handlePress}
        />
      )}
      <CardModal isVisible={isRefused && !isGranted} title={t("map.myLocation")} onDismiss={() => setIsRefused(false)}>
        <LocationNeeded />
      </CardModal>
    </>
  );
});
