// Gestures need no root in a browser, which keeps their library out of the first bundle.
export { Fragment as GestureRoot } from "react";
