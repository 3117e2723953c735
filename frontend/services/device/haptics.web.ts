const still = () => undefined;

/** A page does not buzz. */
export const haptics = { choice: still, success: still, error: still };
