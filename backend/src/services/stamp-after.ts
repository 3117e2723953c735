/** Now, or just after `last` if the clock has not passed it, so that successive writes never share a time. */
export const stampAfter = (last: string) => new Date(Math.max(Date.now(), Date.parse(last) + 1)).toISOString();
