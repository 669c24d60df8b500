/** Removes the listener, or stops the activity, that returned it. */
export type Unsubscribe = () => void;
