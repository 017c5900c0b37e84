/** A native app has its code on the device already. */
export function keepShellOffline(): void {}

/** A native app is updated by its store. */
export async function loadNewerBuild(): Promise<void> {}
