export const priceListJobs = {};
