import { addSeconds } from "date-fns/addSeconds";

/** The three figures of a trip that starts now, as text. */
export function tripText({ t, format }, seconds, meters, speedUnit) {
  const total = Math.max(1, Math.round(seconds / 60));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return {
    duration: t(hours > 0 ? "directions.hours" : "directions.minutes", { hours, minutes }),
    distance: format.travel(meters, speedUnit),
    arrival: t("directions.arrival", { time: format.clock(addSeconds(new Date(), seconds)) }),
  };
}
