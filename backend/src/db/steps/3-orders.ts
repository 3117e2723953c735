export const orders = ``;
