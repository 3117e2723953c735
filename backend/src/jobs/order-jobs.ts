export const orderJobs = {};
