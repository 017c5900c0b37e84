import { createSignal } from "@/platform/signal";

/** True while the lock hides the app. A dialog lies above every view, so it must hide itself. */
export const concealed = createSignal(false);
