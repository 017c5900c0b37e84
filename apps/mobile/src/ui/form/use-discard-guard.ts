import { usePreventRemove } from "expo-router";
import { useEffect, useState } from "react";
import { confirm } from "../confirm";

/**
 * Asks before the screen is left while `unsaved`. Returns a function that leaves without asking:
 * it lifts the guard, then runs the navigation that it is given.
 */
export function useDiscardGuard(unsaved: boolean): (navigate: () => void) => void {
  const [leaving, setLeaving] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(unsaved && !leaving, ({ repeat }) => {
    void confirm({
      title: "Discard changes?",
      message: "What you entered here is not saved yet.",
      action: "Discard",
      cancel: "Keep editing",
      destructive: true,
    }).then((discard) => discard && setLeaving({ navigate: repeat }));
  });

  useEffect(() => {
    leaving?.navigate();
  }, [leaving]);

  // A screen that stays after saving is guarded again from its next change.
  const [wasUnsaved, setWasUnsaved] = useState(unsaved);
  if (unsaved !== wasUnsaved) {
    setWasUnsaved(unsaved);
    if (unsaved) setLeaving(null);
  }

  return (navigate) => setLeaving({ navigate });
}
