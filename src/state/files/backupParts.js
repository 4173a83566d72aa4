// What a backup holds beside the settings. backupParts.test.js fails when something stored is in neither table.
import { MEASUREMENT_FORMAT } from "../../utils/measurements/schema";
import { RATE_FORMAT } from "../../utils/quantities/rate";
import { FAVORITE_FORMAT } from "../../utils/saved/favorite";
import { defineFormat, TEXT } from "../../utils/saved/format";
import { GROUP_FORMAT } from "../../utils/saved/group";
import { planRecords } from "../../utils/saved/mergeRecords";
import { OWN_UNIT_FORMAT } from "../../utils/units/ownUnit";
import { restoreRates, useRatesStore } from "../quantities/ratesStore";
import { OWN_WEBCAM_FORMAT } from "../../utils/webcams/ownWebcam";
import { restoreFavorites, useFavoritesStore } from "../saved/favoritesStore";
import { restoreGroups, useGroupsStore } from "../saved/groupsStore";
import { restoreMeasurements, useMeasurementsStore } from "../saved/measurementsStore";
import { restoreOwnUnits, useOwnUnitsStore } from "../units/ownUnitsStore";
import { restoreOwnWebcams, useOwnWebcamsStore } from "../webcams/ownWebcamsStore";
import { restoreFavoriteWebcams, useWebcamShelfStore } from "../webcams/webcamShelfStore";
import { GRID_CHOICE_FORMAT, listGridChoices, restoreGridChoices } from "./gridChoicesStore";

/**
 * By the list's name in the file, in the order of restoring. `key` is where it is stored, `list()` gives its records,
 * and `restore(records, { keep })` resolves to those that it wrote. `countKey` words how many a backup has.
 * `plan(list, records)` counts, as `conflictCount`, the small records that are here in another version.
 */
export const BACKUP_PARTS = {
  gridChoices: {
    key: "gridChoices",
    format: GRID_CHOICE_FORMAT,
    list: listGridChoices,
    restore: restoreGridChoices,
    icon: "grid-outline",
    countKey: "files.backup.grids",
  },
  ownUnits: {
    key: "ownUnit",
    format: OWN_UNIT_FORMAT,
    list: () => useOwnUnitsStore.getState().ownUnits,
    restore: restoreOwnUnits,
    plan: planRecords,
    icon: "resize-outline",
    countKey: "files.backup.ownUnits",
  },
  rates: {
    key: "rate",
    format: RATE_FORMAT,
    list: () => useRatesStore.getState().rates,
    restore: restoreRates,
    plan: planRecords,
    icon: "calculator-outline",
    countKey: "files.backup.rates",
  },
  groups: {
    key: "group",
    format: GROUP_FORMAT,
    list: () => useGroupsStore.getState().groups,
    restore: restoreGroups,
    plan: planRecords,
    icon: "folder-outline",
    countKey: "files.backup.groups",
  },
  favorites: {
    key: "favorite",
    format: FAVORITE_FORMAT,
    list: () => useFavoritesStore.getState().favorites,
    restore: restoreFavorites,
    plan: planRecords,
    icon: "heart-outline",
    countKey: "files.backup.favorites",
  },
  favoriteWebcams: {
    key: "webcamShelf",
    format: defineFormat(TEXT),
    list: () => useWebcamShelfStore.getState().favoriteIds,
    restore: restoreFavoriteWebcams,
    icon: "videocam-outline",
    countKey: "files.backup.webcams",
  },
  ownWebcams: {
    key: "ownWebcam",
    format: OWN_WEBCAM_FORMAT,
    list: () => useOwnWebcamsStore.getState().records,
    restore: restoreOwnWebcams,
    icon: "videocam-outline",
    countKey: "webcams.own.count",
  },
  measurements: {
    key: "measurement",
    format: MEASUREMENT_FORMAT,
    list: () => useMeasurementsStore.getState().measurements,
    restore: restoreMeasurements,
    icon: "shapes-outline",
    countKey: "files.measurementCount",
  },
};
