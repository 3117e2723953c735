/** Has the system ask before it closes the app, until the returned function is called. Only a browser can. */
export const askBeforeClosing = (): (() => void) => () => undefined;
