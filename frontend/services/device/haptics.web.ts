const still = () => undefined;

/** A page does not buzz. */
export const feel = { choice: still, success: still, error: still };
