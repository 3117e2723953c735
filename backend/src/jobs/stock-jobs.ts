export const stockJobs = {};
