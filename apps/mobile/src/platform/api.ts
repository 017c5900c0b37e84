import { createApiClient } from "./api-client";
import { endSession, session } from "./session";

export { json, upload, within } from "./api-client";

/** The server, as the signed-in user. */
export const api = createApiClient({ token: () => session.get()?.token, onRejected: endSession });
