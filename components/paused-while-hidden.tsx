// On a phone a hidden screen keeps its layout, so there is nothing to pause.
export { Fragment as PausedWhileHidden } from "react";
