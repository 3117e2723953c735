/** A phone draws a layer straight from its kept file, and decoding them all ahead would take some 100 MB. */
export const useLayersAtHand: (urls: string[]) => void = () => undefined;
