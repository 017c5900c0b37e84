import type { Sensor } from "./biometrics";

export async function readSensor(): Promise<Sensor> {
  return "browser";
}

export async function recognizeUser(): Promise<boolean> {
  return false;
}

export function blankInSwitcher(): undefined {}
