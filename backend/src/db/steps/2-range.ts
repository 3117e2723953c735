export const range = ``;
