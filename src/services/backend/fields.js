// The parts that the backend's answers share. A value that no place on Earth could have is a failed answer.
import { integer, maxValue, minValue, number, pipe, regex, string } from "valibot";

export const between = (low, high) => pipe(number(), minValue(low), maxValue(high));
export const wholeBetween = (low, high) => pipe(between(low, high), integer());

export const DISTANCE_M = between(0, 40_000_000);
export const COUNT = wholeBetween(0, 1e9);
export const COUNTRY_CODE = pipe(string(), regex(/^[A-Z]{2}$/));
