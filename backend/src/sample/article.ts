/** Such as `11-002`: a group of goods, and a number within it. Figures read the same in both languages. */
export const articleOf = (group: number, number: number) => `${group}-${String(number).padStart(3, '0')}`;
