import { act } from "@testing-library/react-native";
import { __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE as reactInternals } from "react";

/**
 * Runs what falls due between a test's steps, in an act() of its own. What falls due within an act() is left to that
 * one, since a second would end it early.
 */
export function runDue(callback) {
  if (global.IS_REACT_ACT_ENVIRONMENT && !reactInternals.actQueue) act(() => void callback());
  else callback();
}
