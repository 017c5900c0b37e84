import { createContext } from "react";

/** Lets the Enter key of a field submit the form around it. */
export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);
